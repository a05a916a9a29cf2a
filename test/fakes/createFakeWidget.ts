import type { WidgetSnapshot } from '../../src/domain/widgetSnapshot';
import type { Widget } from '../../src/services/Widget';

export interface FakeWidget extends Widget {
  snapshot: WidgetSnapshot | null;
}

export function createFakeWidget(): FakeWidget {
  const widget: FakeWidget = {
    snapshot: null,
    writeSnapshot(snapshot) {
      widget.snapshot = snapshot;
      return Promise.resolve();
    },
  };
  return widget;
}
