import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Experiment } from '../../types/content';
import { Card } from '../common/Card';
import { ClayImage } from '../common/ClayImage';
import { Entrance } from '../common/Entrance';
import { Tag } from '../common/Tag';
import { Typography } from '../common/Typography';

interface PredictionResponseProps {
  prediction: Experiment['prediction'];
  choiceIndex: number;
}

export function PredictionResponse({ prediction, choiceIndex }: PredictionResponseProps) {
  const { t } = useTranslation();
  const choice = prediction.choices[choiceIndex];
  const isCorrect = choiceIndex === prediction.correctChoiceIndex;
  useAnnouncement(choice?.response ?? null);
  return (
    choice && (
      <Entrance>
        <Card style={styles.card}>
          <ClayImage
            name={isCorrect ? 'characters/owl-cheer' : 'characters/owl-explain'}
            size={64}
          />
          <View style={styles.text}>
            <Tag
              label={t('experiments.myPrediction', { label: choice.label })}
              icon={isCorrect ? 'checkmark-circle' : 'bulb'}
              tone={isCorrect ? 'success' : 'warning'}
            />
            <Typography variant="note">{choice.response}</Typography>
          </View>
        </Card>
      </Entrance>
    )
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
