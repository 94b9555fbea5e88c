import { getSmoothstep } from '../smoothstep';
import { solveInflation } from './inflation';
import { blurField, createField, type ScalarField } from './scalarField';

type Vector3 = readonly [number, number, number];

export type FinishName = 'gloss' | 'matte' | 'soft';

interface Finish {
  glossiness: number;
  shadeTint: Vector3;
  shadowColor: Vector3;
  shadowOpacity: number;
}

/** Premultiplied RGBA pixels with an empty border. */
export interface FlatImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export interface LightingOptions {
  finishName: FinishName;
  bevelPx: number;
  shadowSizePx: number;
}

interface Illumination {
  shade: number;
  light: number;
  specular: number;
}

const WARM_SHADING = {
  shadeTint: [0.87, 0.74, 0.85],
  shadowColor: [0.3, 0.12, 0.2],
  shadowOpacity: 0.36,
} as const;

const FINISHES: Record<FinishName, Finish> = {
  gloss: { glossiness: 1, ...WARM_SHADING },
  matte: { glossiness: 0.22, ...WARM_SHADING },
  soft: {
    glossiness: 0,
    shadeTint: [0.78, 0.84, 0.98],
    shadowColor: [0.5, 0.55, 0.9],
    shadowOpacity: 0.16,
  },
};

const KEY_LIGHT = normalizeVector([-0.46, -0.64, 0.62]);
const HALF_VECTOR = normalizeVector([-0.42, -0.56, 0.74]);
const LIGHT_TINT: Vector3 = [1, 0.995, 0.96];
const NO_ILLUMINATION: Illumination = { shade: 0, light: 0, specular: 0 };

function normalizeVector([x, y, z]: Vector3): Vector3 {
  const length = Math.sqrt(x * x + y * y + z * z);
  return [x / length, y / length, z / length];
}

function computeDotProduct(a: Vector3, b: Vector3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function computeNormal({ width, values }: ScalarField, index: number): Vector3 {
  return normalizeVector([
    (values[index - 1]! - values[index + 1]!) / 2,
    (values[index - width]! - values[index + width]!) / 2,
    Math.sqrt(Math.max(0, values[index]! - 0.15)) + 1e-3,
  ]);
}

/** Combines an upper-left key light, edge darkening, a lower-right bounce and a highlight. */
function computeIllumination(normal: Vector3, glossiness: number): Illumination {
  const diffuse = computeDotProduct(normal, KEY_LIGHT);
  const alignment = Math.max(0, computeDotProduct(normal, HALF_VECTOR));
  const edgeShade = 0.36 * (1 - normal[2]) ** 2;
  const bounce = 0.8 * getSmoothstep(normal[0] * 0.94 + normal[1] * 0.34, 0.76, 1);
  const sheen = alignment ** 10;
  const highlight = 0.42 * sheen ** 4 + 0.34 * getSmoothstep(alignment, 0.982, 0.995);
  return {
    shade: Math.min(1, 0.92 * getSmoothstep(diffuse, 0.68, -0.42) + edgeShade),
    light: 0.5 * getSmoothstep(diffuse, 0.5, 1.05) + bounce,
    specular: 0.1 * sheen + glossiness * highlight,
  };
}

function shadeChannel(
  base: number,
  channel: number,
  finish: Finish,
  { shade, light, specular }: Illumination,
): number {
  const shaded = base + (finish.shadeTint[channel]! * base ** 1.7 - base) * shade;
  const lit = shaded + (LIGHT_TINT[channel]! * (0.12 + 0.88 * base ** 0.62) - shaded) * light;
  return Math.min(1, lit + (1 - lit) * specular);
}

/** Inflates and lights a flat shape over its contact shadow. Returns unpremultiplied RGBA. */
export function applyLighting(
  { width, height, pixels }: FlatImage,
  { finishName, bevelPx, shadowSizePx }: LightingOptions,
): Buffer {
  const finish = FINISHES[finishName];
  const mask = createField(width, height);
  for (let index = 0; index < mask.values.length; index++) {
    mask.values[index] = pixels[index * 4 + 3]! / 255;
  }
  const surface = blurField(solveInflation(mask, bevelPx), 1);
  const shadow = blurField(mask, Math.max(1, Math.round(shadowSizePx * 0.9))).values;
  const shadowOffset = Math.round(shadowSizePx * 0.75) * width + Math.round(shadowSizePx * 0.25);
  const output = Buffer.alloc(width * height * 4);

  for (let index = width; index < mask.values.length - width; index++) {
    const alpha = mask.values[index]!;
    const shadowCoverage = index < shadowOffset ? 0 : Math.max(0, shadow[index - shadowOffset]!);
    const shadowAlpha = finish.shadowOpacity * shadowCoverage * (1 - alpha);
    const totalAlpha = alpha + shadowAlpha;
    if (totalAlpha < 0.002) {
      continue;
    }
    const illumination =
      alpha > 0
        ? computeIllumination(computeNormal(surface, index), finish.glossiness)
        : NO_ILLUMINATION;
    for (let channel = 0; channel < 3; channel++) {
      const base = alpha > 0 ? Math.min(1, pixels[index * 4 + channel]! / 255 / alpha) : 0;
      const color =
        shadeChannel(base, channel, finish, illumination) * alpha +
        finish.shadowColor[channel]! * shadowAlpha;
      output[index * 4 + channel] = Math.round((255 * color) / totalAlpha);
    }
    output[index * 4 + 3] = Math.round(255 * totalAlpha);
  }
  return output;
}
