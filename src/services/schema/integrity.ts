import { assertCondition, assertUniqueKeys, type Path } from './assertions';
import { DataError } from './DataError';
import type { Tables } from './tables';
import type { RecurringItem } from '../../types/item';

/** Checks what no single value shows: that ids are unique and that references lead somewhere. */
export function checkIntegrity(tables: Tables): void {
  const assertUniqueIds = (
    table: Exclude<keyof Tables, 'settings' | 'splitSettings' | 'settlements'>,
  ) =>
    assertUniqueKeys(
      table,
      tables[table].map(({ id }) => id),
    );
  const assertPerson = assertUniqueIds('people');
  const assertCategory = assertUniqueIds('categories');
  const assertItem = assertUniqueIds('recurringItems');
  const assertScenario = assertUniqueIds('scenarios');
  assertUniqueIds('scenarioAdjustments');

  const { people, categories, scenarioAdjustments, settlements } = tables;
  assertCondition(people.length > 0, 'missing', undefined, ['people', 0]);
  assertCondition(people.length <= 2, 'invalid', people[2]?.name, ['people', 2]);
  const [, surplus] = categories.filter(({ isSystem }) => isSystem);
  if (surplus)
    throw new DataError('invalid', true, ['categories', categories.indexOf(surplus), 'isSystem']);

  const checkItem = (item: RecurringItem, ...path: Path) => {
    assertCategory(item.categoryId, ...path, 'categoryId');
    item.payers.forEach(({ value }, index) =>
      assertPerson(value, ...path, 'payers', index, 'value'),
    );
  };
  tables.recurringItems.forEach((item, index) => checkItem(item, 'recurringItems', index));

  assertUniqueKeys(
    'scenarioAdjustments',
    scenarioAdjustments.map((row) => `${row.scenarioId} ${row.itemId ?? row.id}`),
  );
  scenarioAdjustments.forEach(({ scenarioId, itemId, ownItem }, index) => {
    const path = ['scenarioAdjustments', index];
    assertScenario(scenarioId, ...path, 'scenarioId');
    assertCondition(!!ownItem || !!itemId, 'missing', undefined, [...path, 'itemId']);
    if (ownItem) checkItem(ownItem, ...path, 'ownItem');
    if (itemId) assertItem(itemId, ...path, 'itemId');
  });

  assertUniqueKeys(
    'settlements',
    settlements.map(({ month }) => month),
  );
}
