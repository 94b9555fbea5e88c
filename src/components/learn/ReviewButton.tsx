import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../config/theme';
import { RoundButton } from '../common/RoundButton';
import { Typography } from '../common/Typography';

interface ReviewButtonProps {
  reviewCount: number;
  onPress: () => void;
}

export function ReviewButton({ reviewCount, onPress }: ReviewButtonProps) {
  const { t } = useTranslation();
  return (
    <View>
      <RoundButton
        image="icons/notebook"
        accessibilityLabel={t('review.open', { reviewCount })}
        onPress={onPress}
      />
      {reviewCount > 0 && (
        <View aria-hidden style={styles.counter}>
          <Typography variant="captionBold" color="textInverse" isCentered>
            {reviewCount}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 22,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
    pointerEvents: 'none',
  },
});
