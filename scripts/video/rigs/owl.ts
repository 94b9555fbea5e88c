import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawArtPart } from '../sprites';
import { drawGoggles } from './accessories';
import { resolveAction } from './action';
import { createAnchors, createRootTransform, drawCharacter } from './character';
import type { MouthShape } from './expressions';
import { drawEyebrows, drawEyes, resolveFace, type FaceState, type FaceStyle } from './face';
import { solveGait } from './gait';
import {
  clampValue,
  convertToParent,
  createTransform,
  drawTransformed,
  getOscillation,
  mixValues,
  ORIGIN,
  SIDES,
  type Point,
} from './geometry';
import { drawWand, drawWing, FLAP_FREQUENCY_HZ, OWL_ART, solveWand, solveWing } from './owlWings';
import type { CharacterAnchors, WalkerPose } from './pose';

const RIG_HEIGHT = 462;
const DEFAULT_SIZE_PX = 300;
const CENTER_HEIGHT = 193;
const LEG_HEIGHT = 27;
const ANKLE = { x: 56, y: -41 };
const EYE_Y = -68;
const STEP_LENGTH = 70;
const STEP_HEIGHT = 20;
const BEAK_OPENNESS: Partial<Record<MouthShape, number>> = { laugh: 1, round: 0.8, frown: 0.6 };

const FACE: FaceStyle = {
  irisColors: ['#2A1216', '#7A4310', '#FFB52E'],
  eyeX: 63,
  eyeScale: 1.02,
  brow: { x: 74, y: -74, color: '#FFFFFF', width: 17, halfLength: 30 },
  blinkIntervalSeconds: 4.1,
};

export interface OwlPose extends WalkerPose {
  /** 0 to 1: the free wings flap. Raise the owl with `jump`. */
  fly?: number;
  /** The default is true. The wing on the side that the owl faces holds it. */
  hasWand?: boolean;
}

export interface OwlAnchors extends CharacterAnchors {
  wandTip: Point;
  /** Where the claws carry a load in flight. */
  feet: Point;
}

function solveOwl(pose: OwlPose) {
  const { size = DEFAULT_SIZE_PX, fly = 0, sit = 0, crouch = 0, hasWand = true } = pose;
  const scale = size / RIG_HEIGHT;
  const action = resolveAction(pose);
  const gait = solveGait(pose, scale, STEP_LENGTH);
  const root = createRootTransform(pose, scale);
  const lean = action.lean + 0.06 * gait.swing;
  const flapLift = 8 * fly * getOscillation(pose.time, FLAP_FREQUENCY_HZ);
  const height = CENTER_HEIGHT - LEG_HEIGHT * Math.max(sit, crouch) + flapLift;
  const stretch = 1 + 0.01 * action.breath;
  const center = { x: 120 * Math.sin(lean), y: -height * stretch };
  const body = createTransform(center, lean, 1, stretch);
  const skeleton = { pose, action, root, body };
  // `think` brings the leading wing to the beak, so the wand is put away.
  const wandScale = hasWand ? 1 - clampValue(2 * (action.weights.think ?? 0)) : 0;
  const wings = SIDES.map(side =>
    solveWing(skeleton, side, fly, hasWand && side === action.direction),
  );
  const wand = solveWand(skeleton, wings[action.direction < 0 ? 0 : 1]!);
  const anchors: OwlAnchors = {
    ...createAnchors(
      [root, body],
      wings.map(wing => wing.grip),
      { headTop: { x: 0, y: -266 }, face: { x: 0, y: EYE_Y }, center: ORIGIN },
    ),
    wandTip: convertToParent([root, body], wand.tip),
    feet: convertToParent([root], { x: 0, y: -12 }),
  };
  return { action, gait, root, body, wings, wand, wandScale, anchors, scale };
}

function drawFeet(context: SKRSContext2D, pose: OwlPose, rig: ReturnType<typeof solveOwl>): void {
  const { sit = 0 } = pose;
  const { gait, action } = rig;
  for (const side of SIDES) {
    const { offset, lift } = gait.getFootstep(side);
    drawArtPart(context, OWL_ART, 'foot', {
      x: side * mixValues(ANKLE.x, 84, sit) + offset,
      y: ANKLE.y - lift * STEP_HEIGHT + 16 * sit,
      rotation: -side * (2.2 * sit + 0.2 * action.airborne),
    });
  }
}

function drawOwlFace(context: SKRSContext2D, face: FaceState, hasGoggles: boolean): void {
  drawArtPart(context, OWL_ART, 'face-disc');
  drawEyes(context, FACE, face);
  if (hasGoggles) {
    drawGoggles(context, { x: 0, y: -4, scale: 1.5, headRadius: 146, color: 'mint' });
  } else {
    drawArtPart(context, OWL_ART, 'glasses');
  }
  drawEyebrows(context, FACE, face);
  const openness = face.speechOpenness ?? BEAK_OPENNESS[face.expression.mouth] ?? 0;
  if (openness > 0) {
    drawArtPart(context, OWL_ART, 'lower-beak', {
      y: 17 * openness,
      scale: mixValues(0.9, 1, openness),
    });
  }
  const upperBeak = createTransform({ x: 0, y: 6 * openness }, 0, 1, 1 - 0.25 * openness);
  drawTransformed(context, [upperBeak], () => drawArtPart(context, OWL_ART, 'beak'));
}

export function getOwlAnchors(pose: OwlPose): OwlAnchors {
  return solveOwl(pose).anchors;
}

export function drawOwl(context: SKRSContext2D, pose: OwlPose): void {
  const rig = solveOwl(pose);
  const { action, gait, root, body, wings, wand, wandScale, anchors } = rig;
  const face = resolveFace(pose, action, [root, body, createTransform({ x: 0, y: EYE_Y })]);
  const turn = clampValue(action.facing * 0.8 + face.gaze.x * 0.25, -1, 1);
  const faceTransform = createTransform(
    { x: 12 * turn, y: EYE_Y + 3 * face.gaze.y },
    0,
    1 - 0.04 * turn ** 2,
    1,
  );
  const areFeetInFront = (pose.sit ?? 0) > 0.5;

  function drawTorso(target: SKRSContext2D): void {
    drawArtPart(target, OWL_ART, 'body');
    drawArtPart(target, OWL_ART, 'bow-tie', { x: 10 * turn, y: 41 });
    drawTransformed(target, [faceTransform], () =>
      drawOwlFace(target, face, pose.hasGoggles ?? false),
    );
    const rotation = -0.1 - 0.05 * gait.swing - 0.3 * action.lean;
    drawArtPart(target, OWL_ART, 'cap', { x: 6 * turn, y: -208 - 8 * action.airborne, rotation });
  }

  function drawWings(target: SKRSContext2D): void {
    if (wandScale > 0) {
      const { grip, tip } = wand;
      const localWand = { grip: ORIGIN, tip: { x: tip.x - grip.x, y: tip.y - grip.y } };
      drawTransformed(target, [createTransform(grip, 0, wandScale)], () =>
        drawWand(target, localWand),
      );
    }
    const farToNear = action.direction > 0 ? [...wings].reverse() : wings;
    farToNear.forEach(wing => drawWing(target, wing));
  }

  drawCharacter(context, pose, {
    anchors,
    shadowRadius: 170 * rig.scale,
    drawBody: target => {
      const layers = [
        () => drawTransformed(target, [root], () => drawFeet(target, pose, rig)),
        () => drawTransformed(target, [root, body], () => drawTorso(target)),
      ];
      (areFeetInFront ? layers.reverse() : layers).forEach(drawLayer => drawLayer());
    },
    drawHands: target => drawTransformed(target, [root, body], () => drawWings(target)),
  });
}
