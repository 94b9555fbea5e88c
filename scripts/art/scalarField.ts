/** A row-major grid with one value per pixel. */
export interface ScalarField {
  width: number;
  height: number;
  values: Float32Array;
}

export function createField(width: number, height: number): ScalarField {
  return { width, height, values: new Float32Array(width * height) };
}

/** Box-blurs along one axis: `stride` is 1 for rows and the field width for columns. */
function blurAxis(source: Float32Array, stride: number, radius: number): Float32Array {
  const target = new Float32Array(source.length);
  const reach = radius * stride;
  for (let start = 0; start < stride; start++) {
    let sum = 0;
    for (let index = start - reach; index < source.length; index += stride) {
      if (index + reach < source.length) {
        sum += source[index + reach]!;
      }
      if (index - reach - stride >= 0) {
        sum -= source[index - reach - stride]!;
      }
      if (index >= 0) {
        target[index] = sum / (2 * radius + 1);
      }
    }
  }
  return target;
}

/** Approximates a Gaussian blur with two box blurs per axis. */
export function blurField(field: ScalarField, radius: number): ScalarField {
  const strides = [1, field.width, 1, field.width];
  const values = strides.reduce((source, stride) => blurAxis(source, stride, radius), field.values);
  return { ...field, values };
}
