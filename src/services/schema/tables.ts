import {
  type Fields,
  flag,
  integer,
  isRecord,
  list,
  oneOf,
  optional,
  optionalList,
  type Reader,
  record,
  text,
  withDefault,
} from './readers';
import { amount, calculatedAmount, color, day, id, month, name, timestamp } from './values';
import { DEFAULT_SPLIT } from '../../constants/defaults';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_INTERVAL_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_REMINDER_DAYS,
  MAX_SCENARIO_NAME_LENGTH,
} from '../../constants/limits';
import { type Category, CATEGORY_ICONS, STARTER_KEYS } from '../../types/category';
import type { Entry, RegularEntry, SettlementEntry } from '../../types/entry';
import type { Household, Person } from '../../types/household';
import {
  BOOKING_MODES,
  INTERVAL_UNITS,
  ITEM_KINDS,
  type Pause,
  type RecurringItem,
  type Terms,
  type TermsChange,
} from '../../types/item';
import { type Scenario, SCENARIO_BASES, type ScenarioAdjustment } from '../../types/scenario';
import { APPEARANCES, LANGUAGES, type Settings } from '../../types/settings';
import { type Settlement, SPLIT_MODES, type SplitSettings } from '../../types/split';

const person = record<Person>({
  id,
  name: name(MAX_PERSON_NAME_LENGTH),
  color,
  order: integer(0, 2),
});

const category = record<Category>({
  id,
  name: name(MAX_CATEGORY_NAME_LENGTH),
  color,
  icon: withDefault(oneOf(CATEGORY_ICONS), 'pricetag'),
  isSystem: flag,
  nameKey: optional(oneOf(STARTER_KEYS)),
});

const terms: Fields<Terms> = {
  amountCents: amount,
  startDate: day,
  spreadFrom: optional(month),
  intervalUnit: oneOf(INTERVAL_UNITS),
  intervalCount: integer(1, MAX_INTERVAL_COUNT),
  personId: id,
  shared: flag,
};

const item = record<RecurringItem>({
  id,
  kind: oneOf(ITEM_KINDS),
  name: name(MAX_ITEM_NAME_LENGTH),
  categoryId: id,
  ...terms,
  endDate: optional(day),
  yearlyMode: oneOf(BOOKING_MODES),
  remind: flag,
  remindDaysBefore: integer(0, MAX_REMINDER_DAYS),
  changes: optionalList(record<TermsChange>({ from: month, ...terms })),
  pauses: optionalList(record<Pause>({ from: month, to: optional(month) })),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const entryFields = {
  id,
  month,
  dueDate: day,
  amountCents: calculatedAmount,
  overridden: flag,
  deleted: flag,
};
const regularEntry = record<RegularEntry>({ ...entryFields, kind: oneOf(['regular']), itemId: id });
const settlementEntry = record<SettlementEntry>({ ...entryFields, kind: oneOf(['settlement']) });
const entry: Reader<Entry> = (raw) =>
  isRecord(raw) && raw.kind === 'settlement' ? settlementEntry(raw) : regularEntry(raw);

/** A file need not say whether a scenario builds on the real items. */
export type ScenarioRow = Omit<Scenario, 'includesRealItems'> & { includesRealItems?: boolean };

const scenario = record<ScenarioRow>({
  id,
  name: name(MAX_SCENARIO_NAME_LENGTH),
  baseType: oneOf(SCENARIO_BASES),
  sourceScenarioId: optional(id),
  includesRealItems: optional(flag),
  createdAt: timestamp,
});

const adjustment = record<ScenarioAdjustment>({
  id,
  scenarioId: id,
  itemId: optional(id),
  enabled: flag,
  overrideAmountCents: optional(amount),
  ownItem: optional(item),
});

const splitSettings = record<SplitSettings>({
  mode: oneOf(SPLIT_MODES),
  customPercentPerson1: integer(0, 100),
  openMonth: optional(month),
});

const settlement = record<Settlement>({
  id,
  month,
  fromPersonId: id,
  toPersonId: id,
  amountCents: calculatedAmount,
  entryId: id,
});

const settings = record<Partial<Settings>>({
  themeId: optional(id),
  appearance: optional(oneOf(APPEARANCES)),
  language: optional(oneOf(LANGUAGES)),
  currency: optional(text((value) => /^[A-Z]{3}$/.test(value))),
  reminderHour: optional(integer(0, 23)),
});

/** The tables with each value checked, before what they leave out is filled in. */
export type Tables = Omit<Household, 'scenarios' | 'settings'> & {
  scenarios: ScenarioRow[];
  settings: Partial<Settings>;
};

export const readTables = record<Tables>({
  people: list(person),
  categories: list(category),
  recurringItems: list(item),
  entries: list(entry),
  scenarios: optionalList(scenario),
  scenarioAdjustments: optionalList(adjustment),
  splitSettings: withDefault(splitSettings, DEFAULT_SPLIT),
  settlements: optionalList(settlement),
  settings: withDefault(settings, {}),
});
