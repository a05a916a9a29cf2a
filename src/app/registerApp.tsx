import { registerRootComponent } from 'expo';
import type { AppContext } from '../commands/AppContext';
import { configureReminders } from '../commands/configureReminders';
import { App } from './App';

/** What every entry point does once it has built its services. */
export function registerApp(context: AppContext): void {
  configureReminders(context);
  registerRootComponent(() => <App context={context} />);
}
