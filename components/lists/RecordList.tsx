import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';

// With the default, a row inserted at the top stays hidden above the visible area.
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface RecordListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'getItemType'
> {
  /** Scrolls with the rows, so that it takes no room on a short screen. */
  header?: ReactNode;
  emptyState?: ReactElement;
  /** The list returns to its top when this changes, as it should for a new search. */
  scrollResetKey?: string;
}

function RowDivider(): ReactElement {
  return <View style={useSurfaceStyles().listDivider} />;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

/** A virtualized list: only the visible rows are rendered. */
export function RecordList<Item extends { id: string }>({
  header,
  emptyState,
  scrollResetKey,
  ...listProps
}: RecordListProps<Item>): ReactElement {
  const styles = useLayoutStyles();
  const { isShort } = useWindowSize();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={header ? <View style={styles.toolbar}>{header}</View> : null}
      ListEmptyComponent={<View style={!isShort && styles.emptyList}>{emptyState}</View>}
      {...listProps}
    />
  );
}
