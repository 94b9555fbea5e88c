import { StyleSheet, Switch, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../config/theme';
import { useSettings } from '../../hooks/useSettings';
import type { Settings } from '../../types/records';
import { Icon, type IconName } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

const TRACK_COLORS = { true: COLORS.successFill, false: COLORS.border };

interface SettingSwitchProps {
  name: keyof Settings;
  label: string;
  icon: IconName;
}

/** The whole row is the control, which makes the target larger than the switch. */
export function SettingSwitch({ name, label, icon }: SettingSwitchProps) {
  const { settings, toggleSetting } = useSettings();
  return (
    <SpringPressable
      role="switch"
      aria-checked={settings[name]}
      accessibilityLabel={label}
      onPress={() => toggleSetting(name)}
      style={styles.row}
    >
      <Icon name={icon} color="note" />
      <Typography style={styles.label}>{label}</Typography>
      <View aria-hidden style={styles.indicator}>
        <Switch value={settings[name]} trackColor={TRACK_COLORS} thumbColor={COLORS.surface} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' },
});
