import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import {
  clampValue,
  convertToParent,
  createTransform,
  drawTransformed,
  FULL_TURN,
  mixPoints,
  translatePoint,
  type Point,
  type Transform,
} from './geometry';
import type { CharacterAnchors, CharacterPose } from './pose';

const SHADOW_FLATNESS = 0.16;
const SHADOW_FADE_HEIGHT_PX = 420;
const TRAILING_SIDE_GAIN = 14;

let fadeLayer: Canvas | undefined;

/** Returns the transform whose origin is between the feet and whose unit is the rig's. */
export function createRootTransform(pose: CharacterPose, scale: number): Transform {
  const { jump = 0, squash = 0, rotation = 0 } = pose;
  const origin = translatePoint(pose, 0, -jump);
  return createTransform(origin, rotation, scale * (1 + squash), scale * (1 - squash));
}

/** Returns the x scale of a knot or ponytail: 1 trails to the left and -1 to the right. */
export function getTrailingScale(facing: number): number {
  return clampValue(1 + facing * TRAILING_SIDE_GAIN, -1, 1);
}

/** Converts `points` from the last of `transforms` to the stage. */
export function createAnchors(
  transforms: readonly Transform[],
  [leftHand, rightHand]: readonly Point[],
  points: Pick<CharacterAnchors, 'headTop' | 'face' | 'center'>,
): CharacterAnchors {
  return {
    leftHand: convertToParent(transforms, leftHand!),
    rightHand: convertToParent(transforms, rightHand!),
    betweenHands: convertToParent(transforms, mixPoints(leftHand!, rightHand!, 0.5)),
    headTop: convertToParent(transforms, points.headTop),
    face: convertToParent(transforms, points.face),
    center: convertToParent(transforms, points.center),
  };
}

/** Fills an ellipse with `rgb`, such as `255,77,98`, fading from `opacity` to 0 at its edge. */
export function drawSoftEllipse(
  context: SKRSContext2D,
  ellipse: Transform,
  rgb: string,
  opacity: number,
) {
  drawTransformed(context, [ellipse], () => {
    const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
    gradient.addColorStop(0, `rgba(${rgb},${opacity})`);
    gradient.addColorStop(0.4, `rgba(${rgb},${opacity * 0.63})`);
    gradient.addColorStop(0.75, `rgba(${rgb},${opacity * 0.19})`);
    gradient.addColorStop(1, `rgba(${rgb},0)`);
    context.fillStyle = gradient;
    context.beginPath();
    context.arc(0, 0, 1, 0, FULL_TURN);
    context.fill();
  });
}

function drawCharacterShadow(context: SKRSContext2D, pose: CharacterPose, radius: number): void {
  const { hasShadow = true, jump = 0, rotation = 0 } = pose;
  const strength = 1 - 0.6 * clampValue(jump / SHADOW_FADE_HEIGHT_PX);
  if (hasShadow) {
    const radiusX = radius * strength;
    const ellipse = createTransform(pose, rotation, radiusX, radiusX * SHADOW_FLATNESS);
    drawSoftEllipse(context, ellipse, '52,40,90', 0.5 * strength);
  }
}

/**
 * Draws the ground shadow, `drawBody`, the held prop and `drawHands`. A translucent character is
 * composited as one layer, so its parts do not show through each other.
 */
export function drawCharacter(
  context: SKRSContext2D,
  pose: CharacterPose,
  layers: {
    shadowRadius: number;
    anchors: CharacterAnchors;
    drawBody: (target: SKRSContext2D) => void;
    drawHands: (target: SKRSContext2D) => void;
  },
): void {
  const opacity = context.globalAlpha * clampValue(pose.opacity ?? 1);
  if (opacity <= 0 || (pose.size ?? 1) <= 0) {
    return;
  }
  context.save();
  context.globalAlpha = opacity;
  drawCharacterShadow(context, pose, layers.shadowRadius);
  drawAsOneLayer(context, layers.drawBody);
  pose.drawHeld?.(layers.anchors);
  drawAsOneLayer(context, layers.drawHands);
  context.restore();
}

export function drawAsOneLayer(
  context: SKRSContext2D,
  draw: (target: SKRSContext2D) => void,
): void {
  if (context.globalAlpha >= 1) {
    draw(context);
    return;
  }
  const { width, height } = context.canvas;
  if (fadeLayer?.width !== width || fadeLayer.height !== height) {
    fadeLayer = createCanvas(width, height);
  }
  const layerContext = fadeLayer.getContext('2d');
  layerContext.reset();
  layerContext.setTransform(context.getTransform());
  draw(layerContext);
  context.save();
  context.resetTransform();
  context.drawImage(fadeLayer, 0, 0);
  context.restore();
}
