import type { Day, Month } from './calendar';

interface EntryFields {
  id: string;
  month: Month;
  dueDate: Day;
  amountCents: number;
  overridden: boolean;
  deleted: boolean;
}

/** One booking of an item. It is stored only while it is overridden or deleted. */
export interface RegularEntry extends EntryFields {
  kind: 'regular';
  itemId: string;
}

/** A booked Fair Split transfer. It belongs to no item and enters no total. */
export interface SettlementEntry extends EntryFields {
  kind: 'settlement';
}

export type Entry = RegularEntry | SettlementEntry;
