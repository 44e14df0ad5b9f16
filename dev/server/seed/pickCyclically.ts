/** The value at `index`, which wraps around. */
export function pickCyclically<Value>(values: readonly Value[], index: number): Value {
  const value = values[index % values.length];
  if (value === undefined) {
    throw new Error('values must not be empty');
  }
  return value;
}
