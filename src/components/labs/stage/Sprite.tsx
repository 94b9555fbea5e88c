import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { Anchor } from './Anchor';
import { StageBox, type StageBoxProps } from './StageBox';
import { BASE_ANCHOR_Y, memoizePart, type PartProps, type Pose } from './stageGeometry';

interface StageImageProps extends StageBoxProps {
  image: ImageName;
}

export const StageImage = memoizePart(function StageImageView(props: StageImageProps) {
  return (
    <StageBox {...props}>
      <ClayImage name={props.image} resizeMode="stretch" style={styles.image} />
    </StageBox>
  );
});

type SpriteProps<Part extends string> = StageImageProps & PartProps<Part, Pose>;

/** A picture that follows a pose. */
export const Sprite = memoizePart(function SpriteView<Part extends string>(
  props: SpriteProps<Part>,
) {
  const { layout, part, ...imageProps } = props;
  return (
    <Anchor layout={layout} part={part}>
      <StageImage {...imageProps} />
    </Anchor>
  );
});

/** Visible while the pose names `image`. */
function ActorImage<Part extends string>({ layout, part, image, width }: SpriteProps<Part>) {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: layout.value[part].image === image ? 1 : 0,
  }));
  return (
    <Animated.View style={visibilityStyle}>
      <StageImage image={image} width={width} anchorY={BASE_ANCHOR_Y} />
    </Animated.View>
  );
}

interface ActorProps<Part extends string> extends PartProps<Part, Pose> {
  /** Every image that the pose can name. All stay mounted, so a change needs no decoding. */
  images: readonly ImageName[];
  width: number;
}

/** A character that stands on its pose, over a soft shadow. */
export const Actor = memoizePart(function ActorView<Part extends string>(props: ActorProps<Part>) {
  const { images, width, ...partProps } = props;
  return (
    <Anchor {...partProps}>
      <StageImage image="labs/shadow" width={width * 0.9} />
      {images.map(image => (
        <ActorImage key={image} {...partProps} image={image} width={width} />
      ))}
    </Anchor>
  );
});

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
