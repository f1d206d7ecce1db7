import { migrateItem } from './migrateItem';
import { migrateSplit } from './migrateSplit';
import {
  type EntryV1,
  type ItemV1,
  readEntryV1,
  readItemV1,
  readSettlementEntryV1,
  readSettlementV1,
  readSplitSettingsV1,
  type SettlementEntryV1,
  type SettlementV1,
  type SplitSettingsV1,
} from './readers';
import { getMonth } from '../../../budget/calendar';
import { groupBy, indexById, pickLater } from '../../../budget/collections';
import { findFirstMonth, getTimestampDay } from '../../../budget/creationDates';
import { getChangeAt } from '../../../budget/history';
import { DEFAULT_SPLIT } from '../../../constants/defaults';
import type { RecurringItem } from '../../../types/item';
import type { ScenarioAdjustment } from '../../../types/scenario';
import { assertUniqueKeys } from '../assertions';
import { isRecord, list, optional, optionalList, record, withDefault } from '../readers';
import { ADJUSTMENT_FIELDS, TABLE_FIELDS, type Tables } from '../tables';

type AdjustmentV1 = Omit<ScenarioAdjustment, 'ownItem'> & { ownItem?: ItemV1 };

type ChangedTable = 'recurringItems' | 'scenarioAdjustments' | 'splitSettings' | 'settlements';

interface TablesV1 extends Omit<Tables, ChangedTable> {
  recurringItems: ItemV1[];
  entries: (EntryV1 | SettlementEntryV1)[];
  scenarioAdjustments: AdjustmentV1[];
  splitSettings: SplitSettingsV1;
  settlements: SettlementV1[];
}

const readTablesV1 = record<TablesV1>({
  ...TABLE_FIELDS,
  recurringItems: list(readItemV1),
  entries: list((raw) =>
    isRecord(raw) && raw.kind === 'settlement' ? readSettlementEntryV1(raw) : readEntryV1(raw),
  ),
  scenarioAdjustments: optionalList(
    record<AdjustmentV1>({ ...ADJUSTMENT_FIELDS, ownItem: optional(readItemV1) }),
  ),
  splitSettings: withDefault(readSplitSettingsV1, DEFAULT_SPLIT),
  settlements: optionalList(readSettlementV1),
});

/** Checks the references that the migration moves, so that an error names their place in the file. */
function checkReferences({ people, recurringItems, entries, settlements }: TablesV1): void {
  const listIds = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);
  const assertPerson = assertUniqueKeys('people', listIds(people));
  const assertItem = assertUniqueKeys('recurringItems', listIds(recurringItems));
  assertUniqueKeys('entries', listIds(entries));
  recurringItems.forEach(({ personId, changes }, index) => {
    assertPerson(personId, 'recurringItems', index, 'personId');
    changes.forEach((change, changeIndex) =>
      assertPerson(change.personId, 'recurringItems', index, 'changes', changeIndex, 'personId'),
    );
  });
  entries.forEach((entry, index) => {
    if (entry.kind === 'regular') assertItem(entry.itemId, 'entries', index, 'itemId');
  });
  const assertSettlementEntry = assertUniqueKeys(
    'entries',
    listIds(entries.filter(({ kind }) => kind === 'settlement')),
  );
  assertUniqueKeys(
    'settlements',
    settlements.map(({ month }) => month),
  );
  settlements.forEach(({ fromPersonId, toPersonId, entryId }, index) => {
    assertPerson(fromPersonId, 'settlements', index, 'fromPersonId');
    assertPerson(toPersonId, 'settlements', index, 'toPersonId');
    assertSettlementEntry(entryId, 'settlements', index, 'entryId');
  });
}

/** An override is taken to be for the schedule that applied when its item or scenario was last saved. */
function migrateAdjustments(tables: TablesV1, items: RecurringItem[]): ScenarioAdjustment[] {
  const itemsById = indexById(items);
  const scenariosById = indexById(tables.scenarios);
  return tables.scenarioAdjustments.map(({ ownItem, ...adjustment }) => {
    if (ownItem) return { ...adjustment, ownItem: migrateItem(ownItem, []) };
    const item = itemsById.get(adjustment.itemId ?? '');
    const scenario = scenariosById.get(adjustment.scenarioId);
    if (!item || !scenario || adjustment.overrideAmountCents === undefined) return adjustment;
    const month = getMonth(getTimestampDay(pickLater(item.updatedAt, scenario.createdAt)));
    return { ...adjustment, overrideSchedule: getChangeAt(item.schedules, month).value };
  });
}

/** Converts the tables of format version 1 to version 2. Throws a `DataError`. */
export function migrateVersion1(raw: unknown): Tables {
  const tables = readTablesV1(raw);
  checkReferences(tables);
  const { entries, ...otherTables } = tables;
  const entriesByItem = groupBy(
    entries.filter((entry) => entry.kind === 'regular'),
    ({ itemId }) => itemId,
  );
  const recurringItems = tables.recurringItems.map((item) =>
    migrateItem(item, entriesByItem.get(item.id) ?? []),
  );
  const settlementEntries = entries.filter((entry) => entry.kind === 'settlement');

  return {
    ...otherTables,
    recurringItems,
    scenarioAdjustments: migrateAdjustments(tables, recurringItems),
    ...migrateSplit({ ...otherTables, recurringItems, entries: settlementEntries }),
    settings: { ...tables.settings, firstMonth: findFirstMonth(recurringItems) },
  };
}
