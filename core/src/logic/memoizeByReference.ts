/** Caches `compute` per argument identity. An entry is released with its argument. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>()
  return (input) => {
    const cached = cache.get(input)
    if (cached !== undefined) return cached
    const output = compute(input)
    cache.set(input, output)
    return output
  }
}
