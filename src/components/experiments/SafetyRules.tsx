import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import type { Experiment } from '../../types/content';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';

interface SafetyRulesProps {
  experiment: Experiment;
}

export function SafetyRules({ experiment }: SafetyRulesProps) {
  return (
    <View style={styles.rules}>
      {experiment.safetyNote.split('\n').map(rule => (
        <View key={rule} style={styles.rule}>
          <Icon
            name="shield-checkmark"
            size={20}
            color={experiment.adultRole === 'none' ? 'link' : 'accent'}
          />
          <Typography variant="note" style={styles.text}>
            {rule}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rules: { gap: SPACING.sm },
  rule: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
