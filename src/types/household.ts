import type { Category } from './category';
import type { DeviceSettings } from './device';
import type { SettlementEntry } from './entry';
import type { RecurringItem } from './item';
import type { Scenario, ScenarioAdjustment } from './scenario';
import type { Settings } from './settings';
import type { Settlement, SplitSettings } from './split';

export interface Person {
  id: string;
  name: string;
  color: string;
  order: number;
}

/** Every table that a backup holds. */
export interface Household {
  /** One or two, by `order`. */
  people: Person[];
  categories: Category[];
  recurringItems: RecurringItem[];
  entries: SettlementEntry[];
  scenarios: Scenario[];
  scenarioAdjustments: ScenarioAdjustment[];
  splitSettings: SplitSettings;
  settlements: Settlement[];
  settings: Settings;
}

/** Everything that the phone stores. */
export interface StoredState extends Household {
  device: DeviceSettings;
}
