import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import type { Experiment } from '../../types/content';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ReadAloudButton } from '../common/ReadAloudButton';
import { AdultRoleTag } from './AdultRoleTag';
import { SafetyRules } from './SafetyRules';

interface SafetyDialogProps {
  experiment: Experiment;
  onAccept: () => void;
  onClose: () => void;
}

export function SafetyDialog({ experiment, onAccept, onClose }: SafetyDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      image="characters/owl-safety"
      title={t(`experiments.safetyTitles.${experiment.adultRole}`)}
      onRequestClose={onClose}
    >
      <AdultRoleTag adultRole={experiment.adultRole} style={styles.tag} />
      <SafetyRules experiment={experiment} />
      <View style={styles.actions}>
        <ReadAloudButton text={experiment.safetyNote} />
        <Button label={t('experiments.promise')} onPress={onAccept} style={styles.mainButton} />
      </View>
      <Button label={t('common.close')} variant="plain" isSmall onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  mainButton: { flex: 1 },
});
