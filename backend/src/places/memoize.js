/** Returns a function that calls `createValue` on its first call and returns the same value afterwards. */
export function memoize(createValue) {
  let value;
  return () => (value ??= createValue());
}
