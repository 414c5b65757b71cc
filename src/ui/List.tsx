import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ListCell } from './device/ListCell';

export type ListRef<Item> = FlashListRef<Item>;

/** What is new at the top is to be seen, not scrolled past. */
const KEEP_POSITION = { disabled: true };

/** A browser's default is twice a phone's, and every filter would redraw those extra rows. */
const DRAW_DISTANCE = 250;

const keyOf = ({ id }: { id: string }): string => id;

/** A list of any length, which draws only what is in view. */
export function List<Item extends { id: string }>(
  props: FlashListProps<Item> & { ref?: Ref<ListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={KEEP_POSITION}
      drawDistance={DRAW_DISTANCE}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
