import { useTranslation } from 'react-i18next';
import type { Experiment } from '../../types/content';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

interface PredictionDialogProps {
  prediction: Experiment['prediction'];
  /** Null when the child skips the question. */
  onChoose: (choiceIndex: number | null) => void;
}

export function PredictionDialog({ prediction, onChoose }: PredictionDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      image="characters/owl-think"
      title={prediction.question}
      message={t('experiments.predictHint')}
      onRequestClose={() => onChoose(null)}
    >
      {prediction.choices.map(({ label }, index) => (
        <Button key={label} label={label} variant="secondary" onPress={() => onChoose(index)} />
      ))}
      <Button
        label={t('experiments.skip')}
        variant="plain"
        isSmall
        onPress={() => onChoose(null)}
      />
    </Dialog>
  );
}
