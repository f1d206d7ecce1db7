const MAX_INTERVAL_COUNT = 4;
/** One currency unit, so that no label needs decimals. */
const MIN_STEP_CENTS = 100;

/**
 * Lists evenly spaced round amounts that span `amounts` and 0, in cents and descending.
 * The step is 1, 2 or 5 times a power of ten.
 */
export function listAxisTicks(amounts: readonly number[]): number[] {
  for (let magnitude = MIN_STEP_CENTS; ; magnitude *= 10) {
    for (const step of [magnitude, 2 * magnitude, 5 * magnitude]) {
      const highest = Math.ceil(Math.max(0, ...amounts) / step);
      const lowest = Math.floor(Math.min(0, ...amounts) / step);
      if (highest - lowest <= MAX_INTERVAL_COUNT) {
        return Array.from({ length: highest - lowest + 1 }, (_, index) => (highest - index) * step);
      }
    }
  }
}
