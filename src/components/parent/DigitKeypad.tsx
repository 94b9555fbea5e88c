import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { Button } from '../common/Button';

const DIGIT_ROWS = ['123', '456', '789'];

interface DigitKeypadProps {
  onDigit: (digit: string) => void;
  onErase: () => void;
}

/** The system keyboard would cover the exit, and some keyboards send non-ASCII digits. */
export function DigitKeypad({ onDigit, onErase }: DigitKeypadProps) {
  const { t } = useTranslation();
  const { isCompact } = useScreenGeometry();

  function renderKey(digit: string) {
    return (
      <Button
        key={digit}
        label={digit}
        variant="plain"
        isSmall={isCompact}
        onPress={() => onDigit(digit)}
        style={styles.key}
      />
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(row => (
        <View key={row} style={styles.row}>
          {[...row].map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderKey('0')}
        <Button
          label=""
          accessibilityLabel={t('quiz.erase')}
          icon="backspace"
          variant="plain"
          isSmall={isCompact}
          onPress={onErase}
          style={[styles.key, styles.eraseKey]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  key: { flex: 1, paddingHorizontal: 0 },
  eraseKey: { gap: 0 },
});
