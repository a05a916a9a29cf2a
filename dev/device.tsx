import { DevSettings } from 'react-native';
import { registerApp } from '../src/app/registerApp';
import { createAppContext } from '../src/commands/AppContext';
import { createNativeServices } from '../src/native/createNativeServices';
import { BILLING_MODES, createFakeBilling } from './services/createFakeBilling';

const services = createNativeServices();
const billing = createFakeBilling(services.clock);

for (const mode of BILLING_MODES) {
  DevSettings.addMenuItem(`Billing mode: ${mode}`, () => {
    billing.mode = mode;
  });
}
DevSettings.addMenuItem('Start a subscription', () => billing.setSubscription('yearly'));
DevSettings.addMenuItem('End the subscription', () => billing.setSubscription(null));

registerApp(createAppContext({ ...services, billing }));
