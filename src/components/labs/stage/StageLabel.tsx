import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING, type ColorName } from '../../../config/theme';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Typography } from '../../common/Typography';
import { StageBox } from './StageBox';
import { STAGE_WIDTH, type StagePoint } from './stageGeometry';

const LINE_BOX_HEIGHT = 60;

interface StageLabelProps {
  text: string;
  color?: ColorName;
  /** The centre. Defaults to the origin of the parent. */
  at?: StagePoint;
  /** Omits the pill. */
  isOnPanel?: boolean;
}

export const StageLabel = memo(function StageLabelView(props: StageLabelProps) {
  const { text, color, at, isOnPanel } = props;
  const { isTablet, isCompact } = useScreenGeometry();
  const phoneVariant = isCompact ? 'captionBold' : 'tag';
  return (
    <StageBox at={at} width={STAGE_WIDTH} height={LINE_BOX_HEIGHT} style={styles.box}>
      <View style={!isOnPanel && styles.pill}>
        <Typography
          variant={isTablet ? 'title' : phoneVariant}
          color={color}
          maxFontSizeMultiplier={1}
        >
          {text}
        </Typography>
      </View>
    </StageBox>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.pill,
  },
});
