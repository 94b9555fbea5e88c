import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../../config/theme';
import { FULCRUM_LIMITS } from '../../../domain/candyToss/ballistics';
import { getLoadArmCm } from '../../../domain/candyToss/lever';
import type { Aim } from '../../../domain/candyToss/types';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { THUMB_SIZE } from '../../common/Slider';
import { StepSlider } from '../../common/StepSlider';
import { Typography } from '../../common/Typography';
import { DemonstrationHand } from '../../feedback/DemonstrationHand';
import { EffortGauge } from './EffortGauge';

const DEMONSTRATION_DRAG = { from: { x: 0, y: 0 }, to: { x: SIZES.touchTarget, y: 0 } };
/** Small enough to end above the next row's text. */
const DEMONSTRATION_HAND_SIZE = 46;

interface FulcrumControlProps {
  fulcrumRatio: number;
  maxFulcrumRatio: number;
  disabled: boolean;
  isDemonstrating: boolean;
  onAimChange: (change: Partial<Aim>) => void;
}

/** The fulcrum's slider, under the arm length and the effort that it sets. */
export const FulcrumControl = memo(function FulcrumControlView(props: FulcrumControlProps) {
  const { fulcrumRatio, maxFulcrumRatio } = props;
  const { t } = useTranslation();
  const { isCompact } = useScreenGeometry();
  const loadArmText = t('candyToss.loadArm', { lengthCm: getLoadArmCm(fulcrumRatio) });
  const thumbFraction =
    (fulcrumRatio - FULCRUM_LIMITS.min) / (maxFulcrumRatio - FULCRUM_LIMITS.min);
  return (
    <>
      <View style={styles.readings}>
        <Typography
          variant={isCompact ? 'tag' : 'label'}
          color="distance"
          maxFontSizeMultiplier={isCompact ? 1 : undefined}
          style={styles.loadArm}
        >
          {loadArmText}
        </Typography>
        <EffortGauge fulcrumRatio={fulcrumRatio} maxFulcrumRatio={maxFulcrumRatio} />
      </View>
      <View style={styles.sliderRow}>
        <StepSlider
          {...FULCRUM_LIMITS}
          max={maxFulcrumRatio}
          value={fulcrumRatio}
          valueText={loadArmText}
          thumbImage="props/fulcrum"
          disabled={props.disabled}
          accessibilityLabel={t('candyToss.fulcrum')}
          testID="fulcrum-slider"
          onChange={value => props.onAimChange({ fulcrumRatio: value })}
        />
        {props.isDemonstrating && (
          <View style={styles.thumbTravel}>
            <View style={{ left: `${thumbFraction * 100}%` }}>
              <DemonstrationHand {...DEMONSTRATION_DRAG} size={DEMONSTRATION_HAND_SIZE} />
            </View>
          </View>
        )}
      </View>
    </>
  );
});

const THUMB_TRAVEL_INSET = SIZES.touchTarget + SPACING.sm + THUMB_SIZE / 2;

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  loadArm: { minWidth: '50%' },
  // Lifts the demonstration hand above the rows that follow.
  sliderRow: { zIndex: 1 },
  thumbTravel: {
    position: 'absolute',
    top: '50%',
    left: THUMB_TRAVEL_INSET,
    right: THUMB_TRAVEL_INSET,
  },
});
