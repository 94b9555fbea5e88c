import { StyleSheet } from 'react-native';
import type { ImageName } from '../../../types/content';
import { ClayImage } from '../../common/ClayImage';
import { Anchor } from './Anchor';
import { StageBox, type StageBoxProps } from './StageBox';
import { BASE_ANCHOR_Y, type PartProps, type Pose } from './stageGeometry';

interface StageImageProps extends StageBoxProps {
  image: ImageName;
}

export function StageImage({ image, ...boxProps }: StageImageProps) {
  return (
    <StageBox {...boxProps}>
      <ClayImage name={image} resizeMode="stretch" style={styles.image} />
    </StageBox>
  );
}

type SpriteProps<Part extends string> = StageImageProps & PartProps<Part, Pose>;

/** A picture that follows a pose. */
export function Sprite<Part extends string>({ layout, part, ...imageProps }: SpriteProps<Part>) {
  return (
    <Anchor layout={layout} part={part} image={imageProps.image}>
      <StageImage {...imageProps} />
    </Anchor>
  );
}

interface ActorProps<Part extends string> extends PartProps<Part, Pose> {
  /** Every image that the pose can name. All stay mounted, so a change needs no decoding. */
  images: readonly ImageName[];
  width: number;
}

/** A character that stands on its pose, over a soft shadow. */
export function Actor<Part extends string>({ images, width, ...partProps }: ActorProps<Part>) {
  return (
    <>
      <Anchor {...partProps}>
        <StageImage image="labs/shadow" width={width * 0.9} />
      </Anchor>
      {images.map(image => (
        <Sprite key={image} {...partProps} image={image} width={width} anchorY={BASE_ANCHOR_Y} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
