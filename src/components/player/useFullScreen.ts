import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useScreenGeometry } from '../../hooks/useScreenGeometry';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Turns a phone to landscape while the video fills it, and makes Back leave the full screen. */
export function useFullScreen() {
  const navigation = useAppNavigation();
  const { isTablet, defaultOrientation } = useScreenGeometry();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const orientation = isFullScreen && !isTablet ? 'landscape' : defaultOrientation;

  useEffect(() => navigation.setOptions({ orientation }), [navigation, orientation]);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  return [isFullScreen, setIsFullScreen] as const;
}
