import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { toggleMaterial } from '../../domain/experimentViews';
import { useExperimentView } from '../../hooks/useExperimentView';
import type { Experiment } from '../../types/content';
import { CheckRow } from '../common/CheckRow';
import { SectionCard } from '../common/SectionCard';
import { Typography } from '../common/Typography';
import { LinkedText } from '../glossary/LinkedText';
import { AdultRoleTag } from './AdultRoleTag';

interface SummaryNoteProps {
  experiment: Experiment;
}

export function SummaryNote({ experiment }: SummaryNoteProps) {
  const { t } = useTranslation();
  const { view, updateView } = useExperimentView(experiment.id);
  const { materials, steps, principle } = experiment.summary;
  return (
    <>
      <SectionCard
        title={t('experiments.materials')}
        image="props/crate"
        spokenText={materials.join(', ')}
      >
        {materials.map((material, index) => (
          <CheckRow
            key={material}
            label={material}
            isChecked={view.checkedMaterialIndices.includes(index)}
            onToggle={() => updateView(current => toggleMaterial(current, index))}
          />
        ))}
      </SectionCard>
      <SectionCard
        title={t('experiments.steps')}
        image="tiles/experiments"
        spokenText={steps.join(' ')}
      >
        <AdultRoleTag adultRole={experiment.adultRole} />
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <Typography variant="tag" color="textInverse" isCentered>
                {index + 1}
              </Typography>
            </View>
            <LinkedText text={step} style={styles.stepText} />
          </View>
        ))}
      </SectionCard>
      <SectionCard title={t('experiments.principle')} image="props/bulb" spokenText={principle}>
        <LinkedText text={principle} variant="reading" />
        <CheckRow
          label={t('experiments.triedAtHome')}
          isChecked={view.triedAtHome}
          onToggle={() => updateView(current => ({ ...current, triedAtHome: !view.triedAtHome }))}
        />
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.link,
  },
  stepText: { flex: 1 },
});
