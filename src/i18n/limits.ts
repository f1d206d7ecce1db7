import type { TFunction } from 'i18next';

import { HOUSEHOLD_LIMITS, type LimitName } from '../constants/limits';

/** Users read amounts in currency units and sizes in megabytes. */
const DISPLAYED_LIMITS = {
  ...HOUSEHOLD_LIMITS,
  yearlyCents: HOUSEHOLD_LIMITS.yearlyCents / 100,
  byteCount: HOUSEHOLD_LIMITS.byteCount / 1_000_000,
};

export const describeLimit = (t: TFunction, limit: LimitName): string =>
  t(`limits.${limit}`, { max: DISPLAYED_LIMITS[limit] });
