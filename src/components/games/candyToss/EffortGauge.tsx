import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import { getArmRatio } from '../../../domain/candyToss/ballistics';
import { ProgressBar } from '../../common/ProgressBar';
import { Typography } from '../../common/Typography';

interface EffortGaugeProps {
  fulcrumRatio: number;
  /** The fulcrum ratio at which the gauge is full. */
  maxFulcrumRatio: number;
}

export function EffortGauge({ fulcrumRatio, maxFulcrumRatio }: EffortGaugeProps) {
  const { t } = useTranslation();
  const effort = getArmRatio(fulcrumRatio);
  return (
    <View style={styles.row}>
      <Typography variant="tag" color="force">
        {t('candyToss.effort')}
      </Typography>
      <ProgressBar
        fraction={effort / getArmRatio(maxFulcrumRatio)}
        color="red"
        accessibilityLabel={t('candyToss.effortValue', { ratio: effort.toFixed(1) })}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  bar: { flex: 1 },
});
