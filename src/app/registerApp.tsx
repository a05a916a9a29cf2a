import { registerRootComponent } from 'expo';
import type { AppContext } from '../commands/AppContext';
import { registerReminderAction } from '../commands/registerReminderAction';
import { App } from './App';

/** What every entry point does once it has built its services. */
export function registerApp(context: AppContext): void {
  registerReminderAction(context);
  registerRootComponent(() => <App context={context} />);
}
