import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawArtPart } from '../sprites';
import { drawGoggles } from './accessories';
import { resolveAction } from './action';
import { drawArmsBehind, drawHandsInFront, drawSleevesInFront, solveArm } from './arms';
import type { ArmSpec, ArmStyle } from './arms';
import { createAnchors, createRootTransform, drawCharacter, drawSoftEllipse } from './character';
import { drawFace, resolveFace, type FaceStyle } from './face';
import {
  clampValue,
  createTransform,
  drawTransformed,
  getOscillation,
  ORIGIN,
  SIDES,
} from './geometry';
import type { Landmarks } from './gestures';
import { blendHandGoals } from './handGoals';
import type { CharacterAnchors, CharacterPose } from './pose';

const ART = 'video/rigs/jjirit';
const YELLOW = '#FFD23F';
const RIG_HEIGHT = 452;
const CENTER_HEIGHT = 235;
const DEFAULT_SIZE_PX = 220;
const HOVER_HEIGHT = 34;
const HOVER_AMPLITUDE = 12;
const HOVER_FREQUENCY_HZ = 0.6;
const GLOW_RADIUS = 270;

const ARM: ArmSpec = { length: 96, maxReach: 260, minBend: 0.26, handScale: 0.86 };

const ARM_STYLE: ArmStyle = {
  limb: { color: YELLOW, width: 30, isGlossy: true, roundness: 1 },
  hand: { finish: 'gloss', color: YELLOW, creaseColor: '#F0AC22' },
};

const FACE: FaceStyle = {
  irisColors: ['#14204A', '#1F58B8', '#55D2FF'],
  eyeX: 54,
  eyeScale: 0.98,
  brow: { x: 53, y: -60, color: '#B5651A', width: 9, halfLength: 15 },
  cheek: { x: 96, y: 49, rgb: '255,122,69', opacity: 0.7, radius: 36 },
  mouth: { y: 51, scale: 0.93 },
  blinkIntervalSeconds: 2.9,
};

const LANDMARKS: Landmarks = {
  rest: { x: 212, y: 76 },
  wave: { x: 226, y: -70 },
  cheer: { x: 226, y: -112 },
  chin: { x: 52, y: 84 },
  hip: { x: 122, y: 84 },
  shrug: { x: 256, y: -4 },
  overhead: { x: 140, y: -214 },
  ahead: { x: 250, y: 36 },
  belly: { x: 76, y: 104 },
  pointOrigin: { x: 126, y: 6 },
  pointReach: 190,
  handGap: 36,
};

const SPARKS = [
  { groupId: 'zigzag', x: -150, y: -184, frequencyHz: 0.8 },
  { groupId: 'sparkle', x: 168, y: -196, frequencyHz: 1.1 },
  { groupId: 'zigzag', x: 138, y: 160, frequencyHz: 0.65 },
  { groupId: 'sparkle', x: -126, y: 166, frequencyHz: 0.9 },
];

export interface JjiritPose extends CharacterPose {
  /** 0 to 1: the halo and the sparks. */
  glow?: number;
}

function solveJjirit(pose: JjiritPose) {
  const scale = (pose.size ?? DEFAULT_SIZE_PX) / RIG_HEIGHT;
  const action = resolveAction(pose);
  const root = createRootTransform(pose, scale);
  const hover = HOVER_HEIGHT + HOVER_AMPLITUDE * getOscillation(pose.time, HOVER_FREQUENCY_HZ);
  // The arms and the tilt lag the hover by a quarter of a cycle.
  const lag = getOscillation(pose.time - 0.25 / HOVER_FREQUENCY_HZ, HOVER_FREQUENCY_HZ);
  const body = createTransform({ x: 0, y: -CENTER_HEIGHT - hover }, action.lean + 0.025 * lag);
  const arms = SIDES.map(side => {
    const restPoint = { x: side * LANDMARKS.rest.x, y: LANDMARKS.rest.y - 10 * lag };
    const input = { landmarks: LANDMARKS, side, restPoint, pivot: ORIGIN };
    const goal = blendHandGoals({ pose, action, root, body }, input);
    const crossing = clampValue((-side * goal.point.x) / 160);
    const shoulder = {
      x: side * (122 - 130 * crossing),
      y: clampValue(8 + goal.point.y * 0.3, -50, 30) + 76 * crossing,
    };
    // The body is flat, so an arm is in front only when its hand reaches inwards.
    return solveArm(ARM, { goal, side, facing: 0, shoulder, pole: { x: side, y: 0.6 } });
  });
  const anchors = createAnchors(
    [root, body],
    arms.map(arm => arm.contact),
    { headTop: { x: 20, y: -212 }, face: { x: 0, y: -20 }, center: ORIGIN },
  );
  return { action, root, body, arms, anchors, scale };
}

export function getJjiritAnchors(pose: JjiritPose): CharacterAnchors {
  return solveJjirit(pose).anchors;
}

export function drawJjirit(context: SKRSContext2D, pose: JjiritPose): void {
  const { glow = 1, time } = pose;
  const { action, root, body, arms, anchors, scale } = solveJjirit(pose);
  const face = resolveFace(pose, action, [root, body]);
  const turn = clampValue(action.facing * 0.7 + face.gaze.x * 0.3, -1, 1);
  const faceTransform = createTransform({ x: 18 * turn, y: -28 + 4 * face.gaze.y }, -0.05);

  function drawBody(target: SKRSContext2D): void {
    drawSoftEllipse(target, createTransform(ORIGIN, 0, GLOW_RADIUS), '255,230,107', 0.55 * glow);
    for (const { groupId, x, y, frequencyHz } of SPARKS) {
      const pulse = getOscillation(time, frequencyHz);
      drawArtPart(target, ART, groupId, { x, y, scale: glow * (0.8 + 0.2 * pulse) });
    }
    drawArmsBehind(target, arms, ARM_STYLE);
    drawArtPart(target, ART, 'body');
    drawTransformed(target, [faceTransform], () => {
      drawFace(target, FACE, face, turn);
      if (pose.hasGoggles) {
        drawGoggles(target, { x: 0, y: -2, scale: 1.26, headRadius: 130, color: 'mint' });
      }
    });
    drawSleevesInFront(target, arms, ARM_STYLE);
  }

  drawCharacter(context, pose, {
    anchors,
    shadowRadius: 130 * scale,
    drawBody: target => drawTransformed(target, [root, body], () => drawBody(target)),
    drawHands: target =>
      drawTransformed(target, [root, body], () => drawHandsInFront(target, arms, ARM_STYLE)),
  });
}
