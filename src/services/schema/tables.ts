import { readItem } from './item';
import {
  type Fields,
  flag,
  integer,
  list,
  oneOf,
  optional,
  optionalList,
  record,
  text,
  withDefault,
} from './readers';
import { readSchedule } from './schedule';
import { readSettlementRecord, readSplitSettings } from './split';
import { amount, color, id, month, name, timestamp } from './values';
import { DEFAULT_SPLIT } from '../../constants/defaults';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_SCENARIO_NAME_LENGTH,
} from '../../constants/limits';
import { type Category, CATEGORY_ICONS, STARTER_KEYS } from '../../types/category';
import type { Household, Person } from '../../types/household';
import { type Scenario, SCENARIO_BASES, type ScenarioAdjustment } from '../../types/scenario';
import { APPEARANCES, LANGUAGES, type Settings } from '../../types/settings';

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

export const ADJUSTMENT_FIELDS: Fields<ScenarioAdjustment> = {
  id,
  scenarioId: id,
  itemId: optional(id),
  enabled: flag,
  overrideAmountCents: optional(amount),
  overrideSchedule: optional(readSchedule),
  ownItem: optional(readItem),
};

const settings = record<Partial<Settings>>({
  themeId: optional(id),
  appearance: optional(oneOf(APPEARANCES)),
  language: optional(oneOf(LANGUAGES)),
  currency: optional(text((value) => /^[A-Z]{3}$/.test(value))),
  reminderHour: optional(integer(0, 23)),
  firstMonth: optional(month),
});

/** The tables with each value checked, before what they leave out is filled in. */
export type Tables = Omit<Household, 'scenarios' | 'settings'> & {
  scenarios: ScenarioRow[];
  settings: Partial<Settings>;
};

export const TABLE_FIELDS: Fields<Tables> = {
  people: list(person),
  categories: list(category),
  recurringItems: list(readItem),
  scenarios: optionalList(scenario),
  scenarioAdjustments: optionalList(record(ADJUSTMENT_FIELDS)),
  splitSettings: withDefault(readSplitSettings, DEFAULT_SPLIT),
  settlements: optionalList(readSettlementRecord),
  settings: withDefault(settings, {}),
};

export const readTables = record(TABLE_FIELDS);
