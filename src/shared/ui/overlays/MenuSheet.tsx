import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  /** A `false` entry is left out, so that an item can be conditional. */
  items: readonly (ListRowProps | false)[];
  onClose: () => void;
}

/** Choosing an item calls `onClose` and then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  function selectItem(item: ListRowProps): void {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(
          (item) => item && <ListRow key={item.label} {...item} onPress={() => selectItem(item)} />,
        )}
      </View>
    </Sheet>
  );
}
