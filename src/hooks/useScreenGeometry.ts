import { Platform } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../config/theme';

const TABLET_SHORTEST_EDGE = 600;
const COMPACT_HEIGHT = 700;
const NARROW_WIDTH = 375;
/** On Android `all` overrides the user's rotation lock. On iOS `default` omits upside-down. */
const TABLET_ORIENTATION = Platform.OS === 'android' ? 'default' : 'all';

/** Reads the measured root view, because the window size is stale in a resizable iPad window. */
export function useScreenGeometry() {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isTablet = Math.min(width, height) >= TABLET_SHORTEST_EDGE;
  const availableWidth = width - insets.left - insets.right - 2 * SPACING.lg;
  return {
    width,
    height,
    insets,
    isTablet,
    isCompact: height < COMPACT_HEIGHT,
    isNarrow: width < NARROW_WIDTH,
    contentWidth: Math.floor(Math.min(SIZES.contentMaxWidth, availableWidth)),
    defaultOrientation: isTablet ? TABLET_ORIENTATION : 'portrait_up',
  } as const;
}
