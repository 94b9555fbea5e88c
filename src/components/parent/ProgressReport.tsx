import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { EXPERIMENTS } from '../../content/experiments';
import { LEVEL_GAMES } from '../../content/games';
import { TOPICS } from '../../content/topics';
import { getGameProgress } from '../../domain/gameProgress';
import { CHALLENGES_PER_LAB } from '../../domain/labProgress';
import { MAX_STAR_COUNT } from '../../domain/quizScoring';
import { isTopicComplete, sumStars } from '../../domain/topicProgress';
import { useDocument } from '../../hooks/useDocument';
import { ProgressBar } from '../common/ProgressBar';
import { SectionCard } from '../common/SectionCard';
import { Typography } from '../common/Typography';

const LEVEL_GAME_NAMES = ['tools', 'toss', 'balloon'] as const;

interface ReportRow {
  label: string;
  value: number;
  /** Absent for a count with no maximum. */
  total?: number;
}

function useReportSections(): { title: string; rows: ReportRow[] }[] {
  const { t } = useTranslation();
  const topicProgress = useDocument('topicProgress');
  const labProgress = useDocument('labProgress');
  const experimentViews = useDocument('experimentViews');
  const gameProgress = useDocument('gameProgress');
  const favourites = useDocument('favourites');
  return [
    {
      title: t('home.learn'),
      rows: [
        {
          label: t('parent.report.topics'),
          value: topicProgress.filter(isTopicComplete).length,
          total: TOPICS.length,
        },
        {
          label: t('parent.report.stars'),
          value: sumStars(topicProgress),
          total: TOPICS.length * MAX_STAR_COUNT,
        },
        {
          label: t('parent.report.challenges'),
          value: labProgress.flatMap(lab => lab.completedChallengeIds).length,
          total: TOPICS.length * CHALLENGES_PER_LAB,
        },
      ],
    },
    {
      title: t('home.experiments'),
      rows: [
        {
          label: t('parent.report.watched'),
          value: experimentViews.filter(view => view.watched).length,
          total: EXPERIMENTS.length,
        },
        {
          label: t('parent.report.tried'),
          value: experimentViews.filter(view => view.triedAtHome).length,
          total: EXPERIMENTS.length,
        },
      ],
    },
    {
      title: t('home.games'),
      rows: [
        ...LEVEL_GAME_NAMES.map(game => ({
          label: t(`games.names.${game}`),
          value: getGameProgress(gameProgress, game).levelsCleared,
          total: LEVEL_GAMES[game].levelCount,
        })),
        {
          label: t('parent.report.quizBest'),
          value: getGameProgress(gameProgress, 'quiz').bestScore,
        },
      ],
    },
    {
      title: t('home.glossary'),
      rows: [
        {
          label: t('parent.report.savedEntries'),
          value: favourites.filter(({ targetType }) => targetType === 'glossary').length,
        },
      ],
    },
  ];
}

export function ProgressReport() {
  const { t } = useTranslation();
  const sections = useReportSections();
  return (
    <SectionCard title={t('parent.report.title')} image="icons/star">
      {sections.map(({ title, rows }) => (
        <View key={title} style={styles.section}>
          <Typography role="heading" variant="tag" color="note">
            {title}
          </Typography>
          {rows.map(({ label, value, total }) => {
            const valueText = total ? `${value} / ${total}` : String(value);
            return (
              <View
                key={label}
                accessible
                role="group"
                accessibilityLabel={`${label}: ${valueText}`}
                style={styles.row}
              >
                <Typography variant="note" style={styles.label}>
                  {label}
                </Typography>
                {total && (
                  <ProgressBar
                    fraction={value / total}
                    accessibilityLabel={label}
                    style={styles.bar}
                  />
                )}
                <Typography variant="captionBold" style={styles.value}>
                  {valueText}
                </Typography>
              </View>
            );
          })}
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  bar: { width: '28%' },
  value: { minWidth: 52, textAlign: 'right' },
});
