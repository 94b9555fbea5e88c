import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { getGlossaryEntry } from '../../content/glossaryEntries';
import type { ScreenProps } from '../../navigation/routes';
import type { GlossaryEntry } from '../../types/content';
import { AdvancedNote } from '../common/AdvancedNote';
import { Card } from '../common/Card';
import { Picture } from '../common/Picture';
import { ReadAloudButton } from '../common/ReadAloudButton';
import { Screen } from '../common/Screen';
import { Tag } from '../common/Tag';
import { TopBar } from '../common/TopBar';
import { Typography } from '../common/Typography';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { CharacterNote } from './CharacterNote';
import { ILLUSTRATION_ASPECT_RATIO, KIND_TONES } from './entryAppearance';
import { LinkedText } from './LinkedText';
import { RelatedEntries } from './RelatedEntries';
import { RelatedLesson } from './RelatedLesson';

/** Omits `advancedNote`, whose formulas a speech engine misreads. */
function getSpokenText({ title, body, example, takeaway }: GlossaryEntry): string {
  return [`${title}.`, body, example, takeaway].filter(Boolean).join('\n');
}

export function GlossaryEntryScreen({ route }: ScreenProps<'GlossaryEntry'>) {
  const { t } = useTranslation();
  const entry = getGlossaryEntry(route.params.entryId);

  return (
    <Screen
      background="backgrounds/library"
      topBar={
        <TopBar title={t('glossary.title')}>
          <ReadAloudButton text={getSpokenText(entry)} />
          <FavouriteButton targetType="glossary" targetId={entry.id} />
        </TopBar>
      }
    >
      <Card style={styles.card}>
        <Picture name={entry.image} aspectRatio={ILLUSTRATION_ASPECT_RATIO} />
        <View style={styles.article}>
          <View style={styles.header}>
            <Tag label={t(`glossary.kinds.${entry.kind}`)} tone={KIND_TONES[entry.kind]} />
            <Typography role="heading" variant="feedback">
              {entry.title}
            </Typography>
            {entry.kind === 'scientist' && (
              <Typography variant="note" color="textMuted">
                {entry.subtitle}
              </Typography>
            )}
          </View>
          <LinkedText variant="reading" text={entry.body} excludedEntryId={entry.id} />
          {entry.example && (
            <CharacterNote
              image="characters/degul-hello"
              tone="warning"
              title={t('glossary.example')}
            >
              <LinkedText variant="reading" text={entry.example} excludedEntryId={entry.id} />
            </CharacterNote>
          )}
          {entry.takeaway && (
            <CharacterNote
              image="characters/owl-explain"
              tone="note"
              title={t('glossary.takeaway')}
            >
              <Typography variant="reading">{entry.takeaway}</Typography>
            </CharacterNote>
          )}
          {entry.advancedNote && (
            <AdvancedNote>
              <LinkedText text={entry.advancedNote} excludedEntryId={entry.id} />
            </AdvancedNote>
          )}
          <RelatedEntries entryIds={entry.relatedIds} />
        </View>
      </Card>
      <RelatedLesson topicId={entry.topicId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  article: { gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.lg },
  header: { gap: SPACING.xs },
});
