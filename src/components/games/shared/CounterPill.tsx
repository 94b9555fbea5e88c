import range from 'lodash-es/range';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../config/theme';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { Pill } from '../../common/Pill';

const NARROW_SCREEN_WIDTH = 360;

interface CounterPillProps {
  image: ImageName;
  remainingCount: number;
  totalCount: number;
  accessibilityLabel: string;
}

/** Shows tries or lives as a row of pictures, in which the used ones are small and faded. */
export function CounterPill(props: CounterPillProps) {
  const { width } = useScreenGeometry();
  return (
    <Pill accessible role="img" accessibilityLabel={props.accessibilityLabel} style={styles.pill}>
      {range(props.totalCount).map(index => (
        <ClayImage
          key={index}
          name={props.image}
          size={width < NARROW_SCREEN_WIDTH ? 20 : 30}
          style={index >= props.remainingCount && styles.used}
        />
      ))}
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 0, paddingHorizontal: SPACING.sm },
  used: { opacity: 0.25, transform: [{ scale: 0.75 }] },
});
