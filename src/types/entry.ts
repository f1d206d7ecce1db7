import type { Day, Month } from './calendar';

/** A booked Fair Split transfer. It belongs to no item and enters no total. */
export interface SettlementEntry {
  id: string;
  kind: 'settlement';
  month: Month;
  dueDate: Day;
  amountCents: number;
  overridden: boolean;
  deleted: boolean;
}
