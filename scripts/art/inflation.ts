import { createField, type ScalarField } from './scalarField';

const COARSEST_SIZE_PX = 24;
const OVER_RELAXED_ITERATION_COUNT = 62;
const SMOOTHING_ITERATION_COUNT = 8;
const OVER_RELAXATION = 1.8;
const INSIDE_THRESHOLD = 0.5;

/** Halves the resolution and adds a one-pixel empty border. */
function downsampleMask({ width, height, values }: ScalarField): ScalarField {
  const coarse = createField((width >> 1) + 2, (height >> 1) + 2);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      coarse.values[((y >> 1) + 1) * coarse.width + (x >> 1) + 1]! += values[y * width + x]! / 4;
    }
  }
  return coarse;
}

function sampleBilinear({ width, values }: ScalarField, x: number, y: number): number {
  const index = Math.floor(y) * width + Math.floor(x);
  const fractionX = x % 1;
  const fractionY = y % 1;
  const top = values[index]! * (1 - fractionX) + values[index + 1]! * fractionX;
  const bottom = values[index + width]! * (1 - fractionX) + values[index + width + 1]! * fractionX;
  return top * (1 - fractionY) + bottom * fractionY;
}

/** Returns the initial estimate for `mask`: the solution at half the resolution, scaled up. */
function estimateFromCoarseSolution(mask: ScalarField, bevelPx: number): ScalarField {
  const { width, height } = mask;
  const estimate = createField(width, height);
  if (Math.min(width, height) <= COARSEST_SIZE_PX) {
    return estimate;
  }
  const coarse = solveInflation(downsampleMask(mask), bevelPx / 2);
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      if (mask.values[y * width + x]! > INSIDE_THRESHOLD) {
        // The solution has the unit pixel squared, so halving the pixel size multiplies it by 4.
        estimate.values[y * width + x] = 4 * sampleBilinear(coarse, x / 2 + 0.75, y / 2 + 0.75);
      }
    }
  }
  return estimate;
}

/**
 * Solves the screened Poisson equation `laplacian(u) - u / bevelPx^2 = -1` inside `mask`.
 * The surface height is `2 * sqrt(u)`: a dome for a large bevel, a rounded slab for a small one.
 */
export function solveInflation(mask: ScalarField, bevelPx: number): ScalarField {
  const field = estimateFromCoarseSolution(mask, bevelPx);
  const { width, values } = field;
  const insideIndices = new Int32Array(values.length);
  const inverseDiagonals = new Float32Array(values.length);
  let insideCount = 0;
  for (let index = width; index < values.length - width; index++) {
    const coverage = mask.values[index]!;
    if (coverage > INSIDE_THRESHOLD) {
      // Partial coverage pulls the value towards zero, which antialiases the silhouette.
      const boundaryPenalty = (1 - coverage) / (coverage - 0.49);
      insideIndices[insideCount] = index;
      inverseDiagonals[insideCount] = 1 / (4 + 1 / bevelPx ** 2 + boundaryPenalty);
      insideCount++;
    }
  }
  const iterationCount = OVER_RELAXED_ITERATION_COUNT + SMOOTHING_ITERATION_COUNT;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const relaxation = iteration < OVER_RELAXED_ITERATION_COUNT ? OVER_RELAXATION : 1;
    for (let position = 0; position < insideCount; position++) {
      const index = insideIndices[position]!;
      const neighbourSum =
        values[index - 1]! + values[index + 1]! + values[index - width]! + values[index + width]!;
      const solution = (neighbourSum + 1) * inverseDiagonals[position]!;
      values[index]! += relaxation * (solution - values[index]!);
    }
  }
  return field;
}
