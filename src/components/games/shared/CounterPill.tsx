import range from 'lodash-es/range';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../config/theme';
import { useScreenGeometry } from '../../../hooks/useScreenGeometry';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { Pill } from '../../common/Pill';
import { Typography } from '../../common/Typography';

const IMAGE_SIZE = 30;

interface CounterPillProps {
  image: ImageName;
  remainingCount: number;
  totalCount: number;
  accessibilityLabel: string;
}

/**
 * Shows tries or lives as a row of pictures, in which the used ones are small and faded. On a narrow
 * screen the row would squeeze the title, so a number replaces it.
 */
export function CounterPill(props: CounterPillProps) {
  const { isNarrow } = useScreenGeometry();
  return (
    <Pill accessible role="img" accessibilityLabel={props.accessibilityLabel} style={styles.pill}>
      {isNarrow ? (
        <>
          <ClayImage name={props.image} size={IMAGE_SIZE - SPACING.xs} />
          <Typography variant="row">{props.remainingCount}</Typography>
        </>
      ) : (
        range(props.totalCount).map(index => (
          <ClayImage
            key={index}
            name={props.image}
            size={IMAGE_SIZE}
            style={index >= props.remainingCount && styles.used}
          />
        ))
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 1, paddingHorizontal: SPACING.sm },
  used: { opacity: 0.25, transform: [{ scale: 0.75 }] },
});
