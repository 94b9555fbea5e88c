import type { ColorName } from '../../../config/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import { Typography } from '../../common/Typography';

interface StatusLineProps {
  text: string;
  color?: ColorName;
}

/** Says in words what the stage shows. It keeps to one line, so the stage keeps its size. */
export function StatusLine({ text, color }: StatusLineProps) {
  const { isCompact } = useScreenGeometry();
  useAnnouncement(text);
  return (
    <Typography
      variant={isCompact ? 'tag' : 'label'}
      color={color}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.1}
    >
      {text}
    </Typography>
  );
}
