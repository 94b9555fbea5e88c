import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ANGLE_LIMITS_DEG } from '../../../domain/candyToss/ballistics';
import type { Aim } from '../../../domain/candyToss/types';
import { RoundButton } from '../../common/RoundButton';
import { Typography } from '../../common/Typography';

/** Keeps the two lines no taller than the buttons beside them. */
const MAX_VALUE_FONT_SCALE = 1.15;

interface AngleStepperProps {
  angleDeg: number;
  disabled: boolean;
  onAimChange: (change: Partial<Aim>) => void;
}

export const AngleStepper = memo(function AngleStepperView({
  angleDeg,
  disabled,
  onAimChange,
}: AngleStepperProps) {
  const { t } = useTranslation();
  const { min, max, step } = ANGLE_LIMITS_DEG;
  const name = t('candyToss.angle');
  return (
    <View style={styles.row}>
      <RoundButton
        icon="remove"
        accessibilityLabel={t('common.decrease', { name })}
        disabled={disabled || angleDeg <= min}
        onPress={() => onAimChange({ angleDeg: angleDeg - step })}
      />
      <View accessible style={styles.value}>
        <Typography variant="captionBold" color="textMuted" maxFontSizeMultiplier={1}>
          {name}
        </Typography>
        <Typography
          variant="row"
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          testID="angle-value"
        >{`${angleDeg}°`}</Typography>
      </View>
      <RoundButton
        icon="add"
        accessibilityLabel={t('common.increase', { name })}
        disabled={disabled || angleDeg >= max}
        onPress={() => onAimChange({ angleDeg: angleDeg + step })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 50, alignItems: 'center' },
});
