import type { Timestamp } from './calendar';
import type { RecurringItem } from './item';
import type { Schedule } from './schedule';

export const SCENARIO_BASES = ['real', 'blank', 'copy'] as const;

export interface Scenario {
  id: string;
  name: string;
  baseType: (typeof SCENARIO_BASES)[number];
  /** What a copy was made from. A copy is independent, so the source may be gone. */
  sourceScenarioId?: string;
  /** Whether it builds on the real items. A copy takes this over from its source. */
  includesRealItems: boolean;
  createdAt: Timestamp;
}

/** Either a change to a real item (`itemId`) or an item of the scenario alone (`ownItem`). */
export interface ScenarioAdjustment {
  id: string;
  scenarioId: string;
  itemId?: string;
  enabled: boolean;
  overrideAmountCents?: number;
  /** The schedule for which the override was entered. Under any other it keeps its monthly value. */
  overrideSchedule?: Schedule;
  ownItem?: RecurringItem;
}
