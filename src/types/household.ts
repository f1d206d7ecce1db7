import type { Category } from './category';
import type { DeviceSettings } from './device';
import type { RecurringItem } from './item';
import type { Scenario, ScenarioAdjustment } from './scenario';
import type { Settings } from './settings';
import type { SettlementRecord, SplitSettings } from './split';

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
  scenarios: Scenario[];
  scenarioAdjustments: ScenarioAdjustment[];
  splitSettings: SplitSettings;
  settlements: SettlementRecord[];
  settings: Settings;
}

/** Everything that the phone stores. */
export interface StoredState extends Household {
  device: DeviceSettings;
}
