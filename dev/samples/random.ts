import { v4 as uuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;

/** The same numbers for the same seed, from a Lehmer generator. */
export function createRandom(seed: number) {
  let state = ((Math.abs(seed) % MODULUS) * 7919 + 104_729) % MODULUS || 1;
  const fraction = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    id: () => uuid({ random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
  };
}

export type Random = ReturnType<typeof createRandom>;
