import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, getEdgeShadow, SIZES, SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { Badge } from '../common/Badge';
import { PressableCard } from '../common/Card';
import { ClayImage } from '../common/ClayImage';
import { Typography } from '../common/Typography';
import { Shake } from '../feedback/Shake';
import { QuestionCard } from './QuestionCard';
import type { QuestionProps } from './questionProps';

const CHOICES = [
  { value: 'O', image: 'icons/o' },
  { value: 'X', image: 'icons/x' },
] as const;

export function OxQuestion({ question, answer, onAnswer }: QuestionProps) {
  const { t } = useTranslation();
  const { isCompact } = useScreenGeometry();
  const isAnswered = answer !== undefined;
  return (
    <>
      <QuestionCard question={question} hasPicture />
      <View style={styles.row}>
        {CHOICES.map(({ value, image }) => {
          const isRight = isAnswered && value === question.answer;
          const isWrong = answer === value && !isRight;
          return (
            <Shake key={value} mistakeCount={Number(isWrong)} style={styles.cell}>
              <PressableCard
                accessibilityLabel={`${value}, ${t(`quiz.choices.${value}`)}`}
                disabled={isAnswered}
                sound={null}
                onPress={() => onAnswer(value)}
                style={[
                  styles.choice,
                  isRight && styles.rightChoice,
                  isWrong && styles.wrongChoice,
                ]}
              >
                <ClayImage
                  name={image}
                  size={isCompact ? 72 : 88}
                  style={isAnswered && !isRight && styles.fadedImage}
                />
                <Typography variant="row">{t(`quiz.choices.${value}`)}</Typography>
              </PressableCard>
              {(isRight || isWrong) && (
                <Badge kind={isRight ? 'tick' : 'cross'} size={36} style={styles.badge} />
              )}
            </Shake>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SIZES.gridGap, marginTop: SPACING.xs },
  cell: { flex: 1 },
  choice: {
    alignItems: 'center',
    padding: SPACING.sm,
    borderWidth: 4,
    borderColor: COLORS.surface,
  },
  rightChoice: {
    borderColor: COLORS.successFill,
    backgroundColor: COLORS.successSurface,
    boxShadow: getEdgeShadow(COLORS.success),
  },
  wrongChoice: { borderColor: COLORS.error, backgroundColor: COLORS.errorSurface },
  fadedImage: { opacity: 0.4 },
  badge: { position: 'absolute', top: -SPACING.sm, right: -SPACING.sm },
});
