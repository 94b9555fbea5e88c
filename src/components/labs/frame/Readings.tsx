import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../config/theme';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Typography } from '../../common/Typography';

/** Numbers that change faster than this cannot be read. */
const REFRESH_INTERVAL_MS = 200;

interface ReadingsProps {
  getText: () => string;
}

/** The "더 알아보기" layer: the lab's live numbers and units. */
export function Readings({ getText }: ReadingsProps) {
  const { isCompact } = useScreenGeometry();
  const isScreenActive = useIsScreenActive();
  const [text, setText] = useState('');
  const refreshText = useEffectEvent(() => setText(getText()));
  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    refreshText();
    const intervalId = setInterval(() => refreshText(), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isScreenActive]);

  return (
    <View style={[styles.note, isCompact && styles.compactNote]}>
      <Typography
        variant={isCompact ? 'captionBold' : 'noteBold'}
        color="note"
        maxFontSizeMultiplier={1.1}
        style={styles.numbers}
      >
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    minHeight: 76,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.noteSurface,
    boxShadow: SHADOWS.pill,
  },
  compactNote: { minHeight: 58 },
  numbers: { fontVariant: ['tabular-nums'] },
});
