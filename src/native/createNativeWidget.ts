import { requireNativeModule } from 'expo';
import type { Widget } from '../services/Widget';

/** Implemented in modules/home-widget. */
interface HomeWidgetModule {
  writeSnapshot: (json: string) => Promise<void>;
}

export function createNativeWidget(): Widget {
  const homeWidget = requireNativeModule<HomeWidgetModule>('HomeWidget');
  return { writeSnapshot: (snapshot) => homeWidget.writeSnapshot(JSON.stringify(snapshot)) };
}
