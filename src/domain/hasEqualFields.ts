/** A shallow comparison of two objects with the same keys, which the UI thread can call. */
export function hasEqualFields<Fields extends object>(first: Fields, second: Fields): boolean {
  'worklet';
  return (Object.keys(first) as (keyof Fields)[]).every(key => first[key] === second[key]);
}
