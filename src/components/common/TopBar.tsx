import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Pill } from './Pill';
import { RoundButton } from './RoundButton';
import { Typography } from './Typography';

const LONG_TITLE_LENGTH = 8;

interface TopBarProps {
  title?: string;
  /** `close` suits a task that leaving abandons. */
  exit?: 'back' | 'close';
  onExit?: () => void;
  /** Right-aligned controls; without a title they take the whole remaining width. */
  children?: ReactNode;
}

export function TopBar({ title, exit = 'back', onExit, children }: TopBarProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isNarrow } = useScreenGeometry();
  return (
    <View style={styles.bar}>
      <RoundButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`common.${exit}`)}
        onPress={onExit ?? navigation.goBack}
      />
      {title !== undefined && (
        <View style={styles.titleArea}>
          <Pill style={styles.titlePill}>
            <Typography
              role="heading"
              variant={isNarrow || title.length > LONG_TITLE_LENGTH ? 'label' : 'title'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Typography>
          </Pill>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleArea: { flex: 1, alignItems: 'flex-start' },
  titlePill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md - 2,
    minWidth: 72,
    justifyContent: 'center',
  },
  title: { flexShrink: 1 },
});
