import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { Typography } from '../common/Typography';

interface SectionHeadingProps {
  title: string;
}

/** A list heading with its own fill, which keeps it readable over a scene. */
export function SectionHeading({ title }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="label" color="textInverse">
        {title}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    borderWidth: 2,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.note,
  },
});
