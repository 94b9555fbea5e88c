import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { SPRINGS } from '../../config/theme';
import type { FavouriteTarget } from '../../domain/favourites';
import { useFavourite } from '../../hooks/useFavourite';
import { RoundButton } from '../common/RoundButton';

const POP_SCALE = 1.2;
const POP_DURATION_MS = 90;

interface FavouriteButtonProps extends FavouriteTarget {
  /** Tells the hearts of a list apart for a screen reader. */
  targetTitle?: string;
}

export function FavouriteButton({ targetType, targetId, targetTitle }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const { isSaved, toggleFavourite } = useFavourite({ targetType, targetId });
  const scale = useSharedValue(1);
  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const action = t(isSaved ? 'favourites.remove' : 'favourites.save');

  function handlePress() {
    if (!isSaved) {
      scale.set(
        withSequence(
          withTiming(POP_SCALE, { duration: POP_DURATION_MS }),
          withSpring(1, SPRINGS.pop),
        ),
      );
    }
    toggleFavourite();
  }

  return (
    <Animated.View style={popStyle}>
      <RoundButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        iconColor="error"
        accessibilityLabel={targetTitle ? `${action}: ${targetTitle}` : action}
        sound={isSaved ? 'tap' : 'star'}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
