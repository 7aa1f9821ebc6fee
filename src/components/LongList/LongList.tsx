import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { styles } from './LongList.styles';

// Left on, FlashList keeps an old row in view after a sort or a search, hiding the first results.
const START_FROM_THE_TOP = { disabled: true };

/** A virtualised list with the screen's margins. */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={START_FROM_THE_TOP}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
