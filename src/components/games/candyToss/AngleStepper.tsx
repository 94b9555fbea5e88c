import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANGLE_LIMITS_DEG } from '../../../domain/candyToss/ballistics';
import { RoundButton } from '../../common/RoundButton';
import { Typography } from '../../common/Typography';

interface AngleStepperProps {
  angleDeg: number;
  disabled: boolean;
  onChange: (angleDeg: number) => void;
}

export function AngleStepper({ angleDeg, disabled, onChange }: AngleStepperProps) {
  const { t } = useTranslation();
  const { min, max, step } = ANGLE_LIMITS_DEG;
  const name = t('candyToss.angle');
  return (
    <View style={styles.row}>
      <RoundButton
        icon="remove"
        accessibilityLabel={t('common.decrease', { name })}
        disabled={disabled || angleDeg <= min}
        onPress={() => onChange(angleDeg - step)}
      />
      <View accessible style={styles.value}>
        <Typography variant="captionBold" color="textMuted">
          {name}
        </Typography>
        <Typography variant="row" testID="angle-value">{`${angleDeg}°`}</Typography>
      </View>
      <RoundButton
        icon="add"
        accessibilityLabel={t('common.increase', { name })}
        disabled={disabled || angleDeg >= max}
        onPress={() => onChange(angleDeg + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 50, alignItems: 'center' },
});
