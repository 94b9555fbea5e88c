import type { ArmSpec, ArmStyle } from './arms';
import type { FaceStyle } from './face';
import type { Landmarks } from './gestures';
import type { LegSpec } from './legs';
import type { LimbStyle } from './limb';
import { createFill, createStroke, type Lump } from './lumps';

const LIMB_COLOR = '#FFA940';
const BLUE = '#3D9BFF';

export const DEGUL_ARM: ArmSpec = { length: 82, maxReach: 210, minBend: 0.24, handScale: 1.04 };

export const DEGUL_ARM_STYLE: ArmStyle = {
  limb: { color: LIMB_COLOR, width: 38, isGlossy: true, roundness: 1 },
  hand: {
    finish: 'gloss',
    color: '#FFFCFA',
    creaseColor: '#DDD0E0',
    cuff: { color: BLUE, width: 52 },
  },
};

export const DEGUL_LEG: LegSpec = {
  length: 74,
  maxReach: 190,
  minBend: 0.06,
  ankleHeight: 49,
  frontStance: 54,
  profileStance: 36,
  stepHeight: 30,
  braceLength: 42,
};

export const DEGUL_LEG_STYLE: LimbStyle = { ...DEGUL_ARM_STYLE.limb, width: 42 };

export const DEGUL_SHOE: Lump[] = [
  {
    clay: 'gloss 36',
    shapes:
      createFill('M-22 -10Q0 -4 18 -12Q26 -2 38 0Q68 6 66 42H-34Q-42 4 -22 -10Z', BLUE) +
      createFill('M40 .4Q68 7 66 42H30Q26 14 40 .4Z', '#FFFFFF') +
      createStroke('M6 5l10 -4M10 16l10 -4', '#FFFFFF', 5),
  },
  { clay: 'matte 9', shapes: createStroke('M-29 40H61', '#FFF3DC', 18) },
];

export const DEGUL_FACE: FaceStyle = {
  irisColors: ['#2A1216', '#5E2E16', '#C8722A'],
  eyeX: 53,
  eyeScale: 1,
  brow: { x: 54, y: -60, color: '#8A3B1A', width: 10, halfLength: 16 },
  cheek: { x: 92, y: 48, rgb: '255,77,98', opacity: 0.75, radius: 38 },
  mouth: { y: 50, scale: 0.92 },
  blinkIntervalSeconds: 3.3,
};

export const DEGUL_LANDMARKS: Landmarks = {
  rest: { x: 184, y: 128 },
  wave: { x: 218, y: -58 },
  cheer: { x: 222, y: -92 },
  chin: { x: 52, y: 112 },
  hip: { x: 126, y: 104 },
  shrug: { x: 250, y: 24 },
  overhead: { x: 122, y: -170 },
  ahead: { x: 236, y: 44 },
  belly: { x: 76, y: 122 },
  pointOrigin: { x: 122, y: 22 },
  pointReach: 190,
  handGap: 42,
};
