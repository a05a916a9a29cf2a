import type { WidgetSnapshot } from '../domain/widgetSnapshot';

export interface Widget {
  /** Replaces the snapshot file atomically and reloads the home screen widgets. */
  writeSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
