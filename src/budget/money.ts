/** Whole-number division that rounds half up, free of floating-point fractions. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

/** `cents ÷ divisor`, rounded down to a multiple of `roundingUnit`. */
export function divideDown(cents: number, divisor: number, roundingUnit: number): number {
  return Math.floor(cents / (divisor * roundingUnit)) * roundingUnit;
}

/**
 * Divides `cents` into `partCount` equal parts, of which the last takes the remainder, and sums
 * those from index `start` up to `end`, exclusive. Returns `cents` if `partCount` is 0.
 */
export function sumParts(
  cents: number,
  partCount: number,
  start: number,
  end: number,
  roundingUnit: number,
): number {
  if (partCount === 0) return cents;
  const partCents = divideDown(cents, partCount, roundingUnit);
  return (end >= partCount ? cents : partCents * end) - partCents * start;
}

/** An integer percentage, which can exceed 100. Returns `undefined` if `whole` is 0. */
export function calculatePercent(part: number, whole: number): number | undefined {
  return whole > 0 ? divideHalfUp(part * 100, whole) : undefined;
}

/** `cents × part ÷ whole`, rounded half up. The product of two amounts outgrows a double. */
export function calculateProportion(cents: number, part: number, whole: number): number {
  return Number((2n * BigInt(cents) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

export function calculateMedian(amounts: readonly number[]): number | undefined {
  const sorted = [...amounts].sort((a, b) => a - b);
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? undefined : divideHalfUp(low + high, 2);
}
