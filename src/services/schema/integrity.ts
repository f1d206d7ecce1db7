import { DataError, type DataProblem } from './DataError';
import type { Tables } from './tables';
import { FIRST_MONTH } from '../../constants/limits';
import type { RecurringItem } from '../../types/item';

type Path = (string | number)[];

function demand(holds: boolean, problem: DataProblem, value: unknown, path: Path): void {
  if (!holds) throw new DataError(problem, value, path);
}

/** Checks that no key repeats, and returns a check that a reference is one of them. */
export function uniqueKeys(table: string, keys: readonly string[]) {
  const seen = new Set<string>();
  keys.forEach((key, at) => {
    demand(!seen.has(key), 'duplicate', key, [table, at]);
    seen.add(key);
  });
  return (reference: string, ...path: Path) =>
    demand(seen.has(reference), 'dangling', reference, path);
}

function checkHistory({ changes, pauses }: RecurringItem, path: Path): void {
  changes.forEach(({ from }, at) => {
    const isInOrder = from > (changes[at - 1]?.from ?? FIRST_MONTH);
    demand(isInOrder, 'invalid', from, [...path, 'changes', at, 'from']);
  });
  pauses.forEach(({ from, to = from }, at) =>
    demand(from <= to, 'invalid', to, [...path, 'pauses', at, 'to']),
  );
}

/** Checks what no single value shows: that ids are unique and that references lead somewhere. */
export function checkIntegrity(tables: Tables): void {
  const idsOf = (table: Exclude<keyof Tables, 'settings' | 'splitSettings'>) =>
    uniqueKeys(
      table,
      tables[table].map(({ id }) => id),
    );
  const isPerson = idsOf('people');
  const isCategory = idsOf('categories');
  const isItem = idsOf('recurringItems');
  const isScenario = idsOf('scenarios');
  idsOf('entries');
  idsOf('scenarioAdjustments');
  idsOf('settlements');

  const { people, categories, entries, scenarioAdjustments, settlements } = tables;
  demand(people.length > 0, 'missing', undefined, ['people', 0]);
  demand(people.length <= 2, 'invalid', people[2]?.name, ['people', 2]);
  const [, surplus] = categories.filter(({ isSystem }) => isSystem);
  if (surplus)
    throw new DataError('invalid', true, ['categories', categories.indexOf(surplus), 'isSystem']);

  const checkItem = (item: RecurringItem, ...path: Path) => {
    isCategory(item.categoryId, ...path, 'categoryId');
    isPerson(item.personId, ...path, 'personId');
    item.changes.forEach(({ personId }, at) =>
      isPerson(personId, ...path, 'changes', at, 'personId'),
    );
    checkHistory(item, path);
  };
  tables.recurringItems.forEach((item, at) => checkItem(item, 'recurringItems', at));

  entries.forEach((entry, at) => {
    if (entry.kind === 'regular') isItem(entry.itemId, 'entries', at, 'itemId');
  });

  uniqueKeys(
    'scenarioAdjustments',
    scenarioAdjustments.map((row) => `${row.scenarioId} ${row.itemId ?? row.id}`),
  );
  scenarioAdjustments.forEach(({ scenarioId, itemId, ownItem }, at) => {
    const path = ['scenarioAdjustments', at];
    isScenario(scenarioId, ...path, 'scenarioId');
    demand(!!ownItem || !!itemId, 'missing', undefined, [...path, 'itemId']);
    if (ownItem) checkItem(ownItem, ...path, 'ownItem');
    if (itemId) isItem(itemId, ...path, 'itemId');
  });

  const settlementEntries = entries.filter(({ kind }) => kind === 'settlement');
  const isSettlementEntry = uniqueKeys(
    'entries',
    settlementEntries.map(({ id }) => id),
  );
  uniqueKeys(
    'settlements',
    settlements.map(({ month }) => month),
  );
  settlements.forEach(({ fromPersonId, toPersonId, entryId }, at) => {
    isPerson(fromPersonId, 'settlements', at, 'fromPersonId');
    isPerson(toPersonId, 'settlements', at, 'toPersonId');
    isSettlementEntry(entryId, 'settlements', at, 'entryId');
  });
}
