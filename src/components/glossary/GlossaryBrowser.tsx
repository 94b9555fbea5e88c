import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGlossarySearch } from '../../hooks/useGlossarySearch';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { GlossaryKind } from '../../types/content';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SegmentedControl } from '../common/SegmentedControl';
import { GlossaryList } from './GlossaryList';
import { createResultRows, createTabRows } from './listRows';
import { SearchField } from './SearchField';

const KINDS: GlossaryKind[] = ['term', 'scientist', 'story'];

/** The search box, the tabs and the list of entries. */
export function GlossaryBrowser() {
  const { t } = useTranslation();
  const { contentWidth, isTablet } = useScreenGeometry();
  const inputRef = useRef<TextInput>(null);
  const [selectedKind, setSelectedKind] = useState<GlossaryKind>('term');
  const { query, results, setQuery } = useGlossarySearch();
  const rows = useMemo(
    () => (results ? createResultRows(results) : createTabRows(selectedKind, isTablet)),
    [results, selectedKind, isTablet],
  );
  const columnStyle = [styles.column, { width: contentWidth }];

  useAnnouncement(results && t('glossary.resultCount', { resultCount: results.length }));

  function clearSearch() {
    inputRef.current?.clear();
    setQuery('');
  }

  return (
    <>
      <View style={columnStyle}>
        <SearchField
          inputRef={inputRef}
          hasText={query !== ''}
          onChangeText={setQuery}
          onClear={clearSearch}
        />
        {/* A search covers every kind, and its results need the space above the keyboard. */}
        {results === null && (
          <SegmentedControl
            options={KINDS.map(kind => ({ value: kind, label: t(`glossary.tabs.${kind}`) }))}
            selectedValue={selectedKind}
            onSelect={setSelectedKind}
          />
        )}
      </View>
      <GlossaryList
        rows={rows}
        emptyState={
          <View style={columnStyle}>
            <EmptyState
              image="characters/degul-think"
              title={t('glossary.noResults')}
              message={t('glossary.noResultsHint')}
            >
              <Button label={t('glossary.showAll')} isSmall onPress={clearSearch} />
            </EmptyState>
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
