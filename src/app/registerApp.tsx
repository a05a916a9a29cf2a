import { registerRootComponent } from 'expo';
import type { AppContext } from '../commands/AppContext';
import { configureReminders } from '../commands/configureReminders';
import { App } from './App';
import { startRecordingLaunchUrl } from './navigation/launchUrl';

/** What every entry point does once it has built its services. */
export function registerApp(context: AppContext): void {
  configureReminders(context);
  startRecordingLaunchUrl();
  registerRootComponent(() => <App context={context} />);
}
