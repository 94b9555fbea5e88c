import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { SPACING } from '../../config/theme';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { GlossaryListRow } from './GlossaryListRow';
import type { ListRow } from './listRows';

interface GlossaryListProps {
  /** A new array scrolls the list to the top. */
  rows: ListRow[];
  emptyState: ReactElement;
}

function renderRow({ item }: { item: ListRow }) {
  return <GlossaryListRow row={item} />;
}

export function GlossaryList({ rows, emptyState }: GlossaryListProps) {
  const listRef = useRef<FlashListRef<ListRow>>(null);
  const { insets } = useScreenGeometry();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [rows]);

  return (
    <FlashList
      ref={listRef}
      testID="glossary-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListEmptyComponent={emptyState}
      // The default would keep an old row in view and push the best match off the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingTop: SPACING.xs,
        paddingBottom: insets.bottom + keyboardHeight + SPACING.sm,
      }}
    />
  );
}
