import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { countCorrect, getQuizScore, getStarCount } from '../../domain/quizScoring';
import { Badge } from '../common/Badge';
import { Screen } from '../common/Screen';
import { Tag } from '../common/Tag';
import { Typography } from '../common/Typography';
import { Confetti } from '../feedback/Confetti';
import { CELEBRATION_DELAY_MS, ResultCard } from '../feedback/ResultCard';

const TITLE_KEYS = [
  'quiz.praise.none',
  'quiz.praise.one',
  'quiz.praise.two',
  'quiz.praise.three',
] as const;

interface QuizSummaryProps {
  outcomes: readonly boolean[];
  score: number;
  note?: string;
  /** The buttons. */
  children: ReactNode;
}

/** The result screen of a topic quiz or a round of the quiz game. */
export function QuizSummary({ outcomes, score, note, children }: QuizSummaryProps) {
  const { t } = useTranslation();
  const starCount = getStarCount(getQuizScore(outcomes));
  return (
    <Screen
      background="backgrounds/dusk"
      overlay={starCount > 0 && <Confetti delayMs={CELEBRATION_DELAY_MS} />}
    >
      <View style={styles.column}>
        <ResultCard title={t(TITLE_KEYS[starCount]!)} starCount={starCount} score={score}>
          <View style={styles.outcomes}>
            {outcomes.map((isCorrect, index) => (
              <Badge
                key={index}
                kind={isCorrect ? 'tick' : 'cross'}
                size={outcomes.length > 5 ? 24 : 32}
              />
            ))}
          </View>
          <Typography variant="note" color="textMuted" isCentered>
            {t('quiz.correctCount', {
              correctCount: countCorrect(outcomes),
              questionCount: outcomes.length,
            })}
          </Typography>
          {note && <Tag label={note} tone="note" style={styles.note} />}
        </ResultCard>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 1 },
  note: { alignSelf: 'center' },
});
