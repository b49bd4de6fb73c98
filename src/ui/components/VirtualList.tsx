import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { JSX, Ref } from 'react';

import { layoutStyles } from '../theme/layoutStyles';

/** A list with the screen's padding that renders only the visible rows. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { readonly ref?: Ref<FlashListRef<Item>> },
): JSX.Element {
  return (
    <FlashList
      contentContainerStyle={layoutStyles.screenPadding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the first visible row in view, which hides a row that is inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
