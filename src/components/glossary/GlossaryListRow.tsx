import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SIZES } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { KIND_TONES } from './entryAppearance';
import { EntryCard } from './EntryCard';
import type { ListRow } from './listRows';
import { PictureRow } from './PictureRow';
import { SectionHeading } from './SectionHeading';

interface GlossaryListRowProps {
  row: ListRow;
}

export function GlossaryListRow({ row }: GlossaryListRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contentWidth } = useScreenGeometry();

  function openEntry(entryId: string) {
    Keyboard.dismiss();
    navigation.navigate('GlossaryEntry', { entryId });
  }

  return (
    <View style={[styles.row, { width: contentWidth }]}>
      {row.type === 'heading' && <SectionHeading title={row.title} />}
      {row.type === 'cards' &&
        row.entries.map((entry, columnIndex) => (
          <EntryCard
            // An entry id as the key would remount the card whenever FlashList recycles the row.
            key={columnIndex}
            entry={entry}
            width={(contentWidth - SIZES.gridGap * (row.columnCount - 1)) / row.columnCount}
            onPress={() => openEntry(entry.id)}
          />
        ))}
      {row.type === 'result' && (
        <PictureRow
          image={row.entry.image}
          title={row.entry.title}
          subtitle={row.entry.subtitle}
          tag={{ label: t(`glossary.kinds.${row.entry.kind}`), tone: KIND_TONES[row.entry.kind] }}
          onPress={() => openEntry(row.entry.id)}
          style={styles.result}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SIZES.gridGap,
    paddingBottom: SIZES.gridGap,
  },
  result: { flex: 1 },
});
