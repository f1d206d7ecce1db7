import type { Month } from './calendar';

export const SPLIT_MODES = ['equal', 'income', 'custom'] as const;

export interface SplitSettings {
  mode: (typeof SPLIT_MODES)[number];
  customPercentPerson1: number;
  /** The first month that is not settled yet. Absent until the split is switched on. */
  openMonth?: Month;
}

export interface Settlement {
  id: string;
  /** The month that it settles. Its entry is booked on the 1st of the next. */
  month: Month;
  fromPersonId: string;
  toPersonId: string;
  /** The amount as calculated. Its entry holds any edit or deletion. */
  amountCents: number;
  entryId: string;
}
