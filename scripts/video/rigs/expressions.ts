import type { Point } from './geometry';

export type EyeShape = 'open' | 'smiling' | 'closed' | 'squeezed';
export type MouthShape =
  'smile' | 'laugh' | 'round' | 'frown' | 'grin' | 'tongue' | 'smirk' | 'sad';

export interface Expression {
  leftEye: EyeShape;
  rightEye: EyeShape;
  irisScale: number;
  /** -1 to 1 on each axis. `lookAt` overrides it. */
  gaze: Point;
  /** Radians. Positive lowers the inner ends. */
  browTilt: number;
  /** Radians. Tilts both eyebrows the same way. */
  browSkew: number;
  browLift: number;
  mouth: MouthShape;
}

const HAPPY: Expression = {
  leftEye: 'open',
  rightEye: 'open',
  irisScale: 1,
  gaze: { x: 0, y: 0 },
  browTilt: -0.19,
  browSkew: 0,
  browLift: 0,
  mouth: 'smile',
};

export const EXPRESSIONS = {
  happy: HAPPY,
  calm: { ...HAPPY, mouth: 'grin' },
  cheer: { ...HAPPY, leftEye: 'smiling', rightEye: 'smiling', mouth: 'laugh' },
  wink: { ...HAPPY, rightEye: 'squeezed' },
  proud: { ...HAPPY, leftEye: 'smiling', rightEye: 'smiling', browTilt: 0.1, mouth: 'grin' },
  think: { ...HAPPY, gaze: { x: -0.7, y: -1 }, browTilt: 0, browSkew: 0.21, mouth: 'smirk' },
  focus: { ...HAPPY, browTilt: 0.11, browLift: -4, mouth: 'tongue' },
  strain: {
    ...HAPPY,
    leftEye: 'squeezed',
    rightEye: 'squeezed',
    browTilt: 0.28,
    browLift: -14,
    mouth: 'tongue',
  },
  surprised: { ...HAPPY, irisScale: 0.84, browLift: 5, mouth: 'round' },
  oops: { ...HAPPY, irisScale: 0.86, browTilt: -0.35, mouth: 'frown' },
  worried: { ...HAPPY, browTilt: -0.38, mouth: 'sad' },
  tired: { ...HAPPY, leftEye: 'closed', rightEye: 'closed', browTilt: -0.35, mouth: 'round' },
} satisfies Record<string, Expression>;

export type ExpressionName = keyof typeof EXPRESSIONS;
