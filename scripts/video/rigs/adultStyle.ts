import type { ArmSpec, ArmStyle } from './arms';
import type { FaceStyle } from './face';
import type { Landmarks } from './gestures';
import type { HandStyle } from './hands';
import type { LegSpec } from './legs';
import type { LimbStyle } from './limb';
import { createFill, createStroke, type Lump } from './lumps';

export type AdultVariant = 'scientist' | 'helper';

interface AdultLook {
  artName: string;
  hasHairTail: boolean;
  sleeveColor: string;
  bareHand: HandStyle;
  trousers: LimbStyle;
  shoe: Lump[];
  face: FaceStyle;
}

const WORK_GLOVE: HandStyle = {
  finish: 'matte',
  color: '#FFD65C',
  creaseColor: '#E0A82E',
  cuff: { color: '#FF6B6B', width: 62 },
};

export const ADULT_ARM: ArmSpec = { length: 116, maxReach: 150, minBend: 0.05, handScale: 0.62 };

export const ADULT_LEG: LegSpec = {
  length: 148,
  maxReach: 176,
  minBend: 0,
  ankleHeight: 35,
  frontStance: 27,
  profileStance: 17,
  stepHeight: 24,
  braceLength: 50,
};

export const ADULT_SHOULDER = { x: 42, y: -105 };

export const ADULT_LANDMARKS: Landmarks = {
  rest: { x: 80, y: 26 },
  wave: { x: 138, y: -166 },
  cheer: { x: 132, y: -204 },
  chin: { x: 24, y: -116 },
  hip: { x: 54, y: -14 },
  shrug: { x: 150, y: -84 },
  overhead: { x: 96, y: -262 },
  ahead: { x: 128, y: -66 },
  belly: { x: 36, y: -22 },
  pointOrigin: ADULT_SHOULDER,
  pointReach: 170,
  handGap: 20,
};

function createShoe(color: string): Lump[] {
  const upper = createFill('M-20 4Q0 10 18 4Q42 10 42 28H-22Z', color, 4);
  return [
    { clay: 'gloss 18', shapes: upper + createStroke('M12 13l6 -3M19 18l6 -3', '#FFFFFF', 3) },
    { clay: 'matte 6', shapes: createStroke('M-19.5 29.5H40.5', '#FFF3DC', 11) },
  ];
}

function createBareHand(color: string, creaseColor: string, cuffColor: string): HandStyle {
  return { finish: 'matte', color, creaseColor, cuff: { color: cuffColor, width: 60 } };
}

const SCIENTIST_FACE: FaceStyle = {
  irisColors: ['#2A1216', '#4E2616', '#B0662C'],
  isHuman: true,
  hasLashes: true,
  eyeX: 42,
  eyeScale: 0.6,
  brow: { x: 42, y: -50, color: '#57394A', width: 7, halfLength: 16 },
  cheek: { x: 64, y: 40, rgb: '255,100,112', opacity: 0.55, radius: 28 },
  mouth: { y: 60, scale: 0.58 },
  blinkIntervalSeconds: 3.7,
};

export const ADULT_LOOKS: Record<AdultVariant, AdultLook> = {
  scientist: {
    artName: 'video/rigs/adult-scientist',
    hasHairTail: true,
    sleeveColor: '#F8F8FF',
    bareHand: createBareHand('#FFCE9E', '#EBA878', '#DDE3F8'),
    trousers: { color: '#4A67C9', width: 43, roundness: 0.45 },
    shoe: createShoe('#FF6B6B'),
    face: SCIENTIST_FACE,
  },
  helper: {
    artName: 'video/rigs/adult-helper',
    hasHairTail: false,
    sleeveColor: '#35BFA0',
    bareHand: createBareHand('#F2B988', '#D9945E', '#2AA88C'),
    trousers: { color: '#C9955C', width: 44, roundness: 0.45 },
    shoe: createShoe('#4B57B5'),
    face: {
      ...SCIENTIST_FACE,
      hasLashes: false,
      eyeScale: 0.56,
      brow: { x: 42, y: -44, color: '#3B3550', width: 10, halfLength: 16 },
      blinkIntervalSeconds: 4.5,
    },
  },
};

export function getAdultArmStyle(variant: AdultVariant, hasGloves: boolean): ArmStyle {
  const { sleeveColor, bareHand } = ADULT_LOOKS[variant];
  return {
    limb: { color: sleeveColor, width: 35, roundness: 0.45 },
    hand: hasGloves ? WORK_GLOVE : bareHand,
  };
}
