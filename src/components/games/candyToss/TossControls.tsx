import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/theme';
import { FULCRUM_LIMITS } from '../../../domain/candyToss/ballistics';
import type { Aim, TossConfig } from '../../../domain/candyToss/types';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Typography } from '../../common/Typography';
import { AngleStepper } from './AngleStepper';
import { FulcrumControl } from './FulcrumControl';

const MAX_WIDE_CARD_WIDTH = 980;

interface TossControlsProps {
  config: TossConfig;
  aim: Aim;
  isAiming: boolean;
  isDemonstrating: boolean;
  onAimChange: (change: Partial<Aim>) => void;
  onLaunch: () => void;
}

/** In landscape its two halves lie side by side, which leaves the board more height. */
export function TossControls(props: TossControlsProps) {
  const { config, aim, isAiming, onAimChange } = props;
  const { t } = useTranslation();
  const { width, height, insets, contentWidth, isCompact } = useScreenGeometry();
  const isLandscape = width > height;
  const placement = {
    width: isLandscape ? Math.min(MAX_WIDE_CARD_WIDTH, width - 2 * SPACING.lg) : contentWidth,
    marginBottom: Math.max(insets.bottom, SPACING.md),
  };
  return (
    <Card
      style={[styles.card, isCompact && styles.compactCard, isLandscape && styles.row, placement]}
    >
      <View style={[styles.fulcrumHalf, isLandscape && styles.half]}>
        <FulcrumControl
          fulcrumRatio={aim.fulcrumRatio}
          maxFulcrumRatio={config.maxFulcrumRatio ?? FULCRUM_LIMITS.max}
          disabled={!isAiming || config.lockedControl === 'fulcrumRatio'}
          isDemonstrating={props.isDemonstrating}
          onAimChange={onAimChange}
        />
        {!isCompact && (
          <Typography variant="caption" color="textMuted" isCentered>
            {t('candyToss.explanation')}
          </Typography>
        )}
      </View>
      <View style={[styles.row, isLandscape && styles.half]}>
        <AngleStepper
          angleDeg={aim.angleDeg}
          disabled={!isAiming || config.lockedControl === 'angleDeg'}
          onAimChange={onAimChange}
        />
        <Button
          label={t(isCompact ? 'candyToss.launchShort' : 'candyToss.launch')}
          sound="spring"
          isSmall={isCompact}
          disabled={!isAiming}
          onPress={props.onLaunch}
          style={styles.launchButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', marginTop: SPACING.sm, gap: SPACING.sm, padding: SPACING.md + 2 },
  compactCard: { marginTop: SPACING.xs, gap: SPACING.xs + 2, padding: SPACING.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  fulcrumHalf: { zIndex: 1, gap: SPACING.xs + 2 },
  half: { flex: 1, paddingHorizontal: SPACING.sm },
  launchButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
