import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { roundToStep } from '../../domain/numbers';
import { RoundButton } from './RoundButton';
import { Slider, type SliderProps } from './Slider';

/** A slider between minus and plus buttons, for exact values and for children who cannot drag. */
export function StepSlider({ style, ...sliderProps }: SliderProps) {
  const { t } = useTranslation();
  const { value, min, max, step, disabled, accessibilityLabel: name } = sliderProps;

  function changeValue(change: number) {
    const nextValue = roundToStep(value + change, step);
    sliderProps.onChange(nextValue);
    sliderProps.onChangeEnd?.(nextValue);
  }

  return (
    <View style={[styles.row, style]}>
      <RoundButton
        icon="remove"
        accessibilityLabel={t('common.decrease', { name })}
        disabled={disabled || value <= min}
        onPress={() => changeValue(-step)}
      />
      <Slider {...sliderProps} style={styles.slider} />
      <RoundButton
        icon="add"
        accessibilityLabel={t('common.increase', { name })}
        disabled={disabled || value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
});
