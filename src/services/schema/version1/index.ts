import { clamp } from 'date-fns/clamp';

import { migrateItem } from './migrateItem';
import { type EntryV1, type ItemV1, readEntryV1, readItemV1 } from './readers';
import { localDate, localDay, monthOf } from '../../../budget/calendar';
import { groupBy } from '../../../budget/collections';
import { FIRST_DAY, LAST_DAY } from '../../../constants/limits';
import type { Month, Timestamp } from '../../../types/calendar';
import type { SettlementEntry } from '../../../types/entry';
import type { ScenarioAdjustment } from '../../../types/scenario';
import { assertUniqueKeys } from '../assertions';
import { isRecord, list, optional, optionalList, record } from '../readers';
import { ADJUSTMENT_FIELDS, readSettlementEntry, TABLE_FIELDS, type Tables } from '../tables';

type AdjustmentV1 = Omit<ScenarioAdjustment, 'ownItem'> & { ownItem?: ItemV1 };

interface TablesV1 extends Omit<Tables, 'recurringItems' | 'entries' | 'scenarioAdjustments'> {
  recurringItems: ItemV1[];
  entries: (EntryV1 | SettlementEntry)[];
  scenarioAdjustments: AdjustmentV1[];
}

const readTablesV1 = record<TablesV1>({
  ...TABLE_FIELDS,
  recurringItems: list(readItemV1),
  entries: list((raw) =>
    isRecord(raw) && raw.kind === 'settlement' ? readSettlementEntry(raw) : readEntryV1(raw),
  ),
  scenarioAdjustments: optionalList(
    record<AdjustmentV1>({ ...ADJUSTMENT_FIELDS, ownItem: optional(readItemV1) }),
  ),
});

/** Checks the references that the migration moves, so that an error names their place in the file. */
function checkReferences({ people, recurringItems, entries }: TablesV1): void {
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
}

/** The time zone can move a timestamp at either end of the calendar outside it, so it is clamped. */
function getLocalMonth(timestamp: Timestamp): Month {
  const calendarSpan = { start: localDate(FIRST_DAY), end: localDate(LAST_DAY) };
  return monthOf(localDay(clamp(new Date(timestamp), calendarSpan)));
}

/** Converts the tables of format version 1 to version 2. Throws a `DataError`. */
export function migrateVersion1(raw: unknown): Tables {
  const tables = readTablesV1(raw);
  checkReferences(tables);
  const entriesByItem = groupBy(
    tables.entries.filter((entry) => entry.kind === 'regular'),
    ({ itemId }) => itemId,
  );
  const [firstCreatedAt] = tables.recurringItems.map(({ createdAt }) => createdAt).sort();

  return {
    ...tables,
    recurringItems: tables.recurringItems.map((item) =>
      migrateItem(item, entriesByItem.get(item.id) ?? []),
    ),
    entries: tables.entries.filter((entry) => entry.kind === 'settlement'),
    scenarioAdjustments: tables.scenarioAdjustments.map(({ ownItem, ...adjustment }) => ({
      ...adjustment,
      ownItem: ownItem && migrateItem(ownItem, []),
    })),
    settings: {
      ...tables.settings,
      firstMonth: firstCreatedAt && getLocalMonth(firstCreatedAt),
    },
  };
}
