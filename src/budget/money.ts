/** Whole-number division that rounds half up, free of floating-point fractions. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

/** `cents ÷ divisor`, rounded down to a multiple of `roundingUnit`. */
export function divideDown(cents: number, divisor: number, roundingUnit: number): number {
  return Math.floor(cents / (divisor * roundingUnit)) * roundingUnit;
}

/** The sum of the first `count` of `partCount` equal parts. The last part takes the remainder. */
export function sumFirstParts(
  cents: number,
  partCount: number,
  count: number,
  roundingUnit: number,
): number {
  return count >= partCount ? cents : divideDown(cents, partCount, roundingUnit) * count;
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
