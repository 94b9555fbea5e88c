import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { COLORS, SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGlossarySearch } from '../../hooks/useGlossarySearch';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { ScreenProps } from '../../navigation/routes';
import type { GlossaryKind } from '../../types/content';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RoundButton } from '../common/RoundButton';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { TopBar } from '../common/TopBar';
import { GlossaryList } from './GlossaryList';
import { createResultRows, createTabRows } from './listRows';
import { SearchField } from './SearchField';

const KINDS: GlossaryKind[] = ['term', 'scientist', 'story'];

export function GlossaryScreen({ navigation }: ScreenProps<'Glossary'>) {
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
    <Screen
      background="backgrounds/library"
      layout="bleed"
      underlay={<View style={styles.scrim} />}
      topBar={
        <TopBar title={t('glossary.title')}>
          <RoundButton
            image="icons/heart"
            accessibilityLabel={t('favourites.title')}
            onPress={() => navigation.navigate('Favourites')}
          />
        </TopBar>
      }
    >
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Lowers the contrast of the scene, which would compete with a grid of illustrations.
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.noteSurface, opacity: 0.55 },
  column: { alignSelf: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
