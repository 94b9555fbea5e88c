import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import type { QuizQuestion } from '../../types/content';
import { Card } from '../common/Card';
import { Picture } from '../common/Picture';
import { ReadAloudButton } from '../common/ReadAloudButton';
import { Typography } from '../common/Typography';

const LONG_PROMPT_LENGTH = 32;

interface QuestionCardProps {
  question: QuizQuestion;
  /** A short screen has room for either the picture or the word tiles. */
  hasPicture: boolean;
  children?: ReactNode;
}

export function QuestionCard({ question, hasPicture, children }: QuestionCardProps) {
  const { isCompact, isTablet, height, contentWidth } = useScreenGeometry();
  const isSmallText = isCompact || (!isTablet && question.prompt.length > LONG_PROMPT_LENGTH);
  const pictureHeight = Math.min((contentWidth * 9) / 16, height * (isTablet ? 0.3 : 0.24));
  return (
    <Card style={styles.card}>
      {hasPicture && (
        <Picture name={question.image} aspectRatio={contentWidth / pictureHeight}>
          <ReadAloudButton text={question.prompt} style={styles.pictureButton} />
        </Picture>
      )}
      <View style={styles.promptRow}>
        <Typography
          testID="question-prompt"
          role="heading"
          variant={isSmallText ? 'row' : 'question'}
          isCentered
          style={styles.prompt}
        >
          {question.prompt}
        </Typography>
        {!hasPicture && <ReadAloudButton text={question.prompt} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  pictureButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  promptRow: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  prompt: { flex: 1 },
});
