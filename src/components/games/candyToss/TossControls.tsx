import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../config/theme';
import { FULCRUM_LIMITS } from '../../../domain/candyToss/ballistics';
import { getLoadArmCm } from '../../../domain/candyToss/lever';
import type { Aim } from '../../../domain/candyToss/types';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { StepSlider } from '../../common/StepSlider';
import { Typography } from '../../common/Typography';
import { DemonstrationHand } from '../../feedback/DemonstrationHand';
import { AngleStepper } from './AngleStepper';
import { EffortGauge } from './EffortGauge';
import type { TossPieceProps } from './pieceProps';

const DEMONSTRATION_DRAG = {
  from: { x: 0, y: SIZES.touchTarget / 2 },
  to: { x: SIZES.touchTarget, y: SIZES.touchTarget / 2 },
};

interface TossControlsProps extends Omit<TossPieceProps, 'viewport'> {
  isDemonstrating: boolean;
  onAimChange: (change: Partial<Aim>) => void;
  onLaunch: () => void;
}

export function TossControls(props: TossControlsProps) {
  const { config, toss, isDemonstrating, onAimChange, onLaunch } = props;
  const { t } = useTranslation();
  const { isCompact } = useScreenGeometry();
  const { fulcrumRatio, angleDeg } = toss.aim;
  const loadArmText = t('candyToss.loadArm', { lengthCm: getLoadArmCm(fulcrumRatio) });
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.row}>
        <Typography variant={isCompact ? 'tag' : 'label'} color="distance" style={styles.loadArm}>
          {loadArmText}
        </Typography>
        <EffortGauge fulcrumRatio={fulcrumRatio} maxFulcrumRatio={config.maxFulcrumRatio} />
      </View>
      <View style={styles.sliderRow}>
        <StepSlider
          {...FULCRUM_LIMITS}
          max={config.maxFulcrumRatio ?? FULCRUM_LIMITS.max}
          value={fulcrumRatio}
          valueText={loadArmText}
          disabled={!toss.isAiming || config.lockedControl === 'fulcrumRatio'}
          accessibilityLabel={t('candyToss.fulcrum')}
          testID="fulcrum-slider"
          onChange={value => onAimChange({ fulcrumRatio: value })}
        />
        {isDemonstrating && (
          <View style={styles.sliderCenter}>
            <DemonstrationHand {...DEMONSTRATION_DRAG} />
          </View>
        )}
      </View>
      {!isCompact && (
        <Typography variant="caption" color="textMuted" isCentered>
          {t('candyToss.explanation')}
        </Typography>
      )}
      <View style={styles.row}>
        <AngleStepper
          angleDeg={angleDeg}
          disabled={!toss.isAiming || config.lockedControl === 'angleDeg'}
          onChange={value => onAimChange({ angleDeg: value })}
        />
        <Button
          label={t(isCompact ? 'candyToss.launchShort' : 'candyToss.launch')}
          sound="spring"
          disabled={!toss.isAiming}
          onPress={onLaunch}
          style={styles.launchButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.xs, gap: SPACING.sm, padding: SPACING.md + 2 },
  compactCard: { gap: SPACING.xs + 2, padding: SPACING.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  loadArm: { width: '50%' },
  // Lifts the demonstration hand above the rows that follow.
  sliderRow: { zIndex: 1 },
  sliderCenter: { position: 'absolute', left: '50%', top: 0 },
  launchButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
