import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { EXPERIMENTS } from '../../content/experiments';
import { findNextExperiment } from '../../domain/experimentViews';
import { useDocument } from '../../hooks/useDocument';
import { Picture } from '../common/Picture';
import { SectionCard } from '../common/SectionCard';
import { Typography } from '../common/Typography';
import { AdultRoleTag } from '../experiments/AdultRoleTag';

export function NextExperimentCard() {
  const { t } = useTranslation();
  const experiment = findNextExperiment(EXPERIMENTS, useDocument('experimentViews'));
  return (
    <SectionCard title={t('parent.nextExperiment')} image="tiles/experiments">
      {experiment ? (
        <>
          <View style={styles.experiment}>
            <Picture name={experiment.image} aspectRatio={4 / 3} style={styles.picture} />
            <View style={styles.text}>
              <Typography variant="label">{experiment.title}</Typography>
              {experiment.adultRole !== 'none' && <AdultRoleTag adultRole={experiment.adultRole} />}
            </View>
          </View>
          <Typography variant="note">
            {experiment.summary.materials.map(material => `· ${material}`).join('\n')}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {t('parent.experimentCaution')}
          </Typography>
        </>
      ) : (
        <Typography variant="note" color="textMuted">
          {t('parent.allExperimentsTried')}
        </Typography>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  experiment: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { width: 96 },
  text: { flex: 1, gap: SPACING.xs },
});
