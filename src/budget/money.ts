/** Whole-number division that rounds half up, free of floating-point fractions. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

/** What the first `count` of `parts` even parts add up to. The last part takes the remainder. */
export function firstParts(cents: number, parts: number, count: number): number {
  return count >= parts ? cents : Math.floor(cents / parts) * count;
}

/** A whole percentage, which may pass 100. There is none of nothing. */
export function percentOf(part: number, whole: number): number | undefined {
  return whole > 0 ? divideHalfUp(part * 100, whole) : undefined;
}

/** `cents × part ÷ whole`, rounded half up. The product of two amounts outgrows a double. */
export function proportionOf(cents: number, part: number, whole: number): number {
  return Number((2n * BigInt(cents) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));
}

export function median(amounts: readonly number[]): number | undefined {
  const sorted = [...amounts].sort((a, b) => a - b);
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? undefined : divideHalfUp(low + high, 2);
}
