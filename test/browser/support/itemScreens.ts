import type { Driver } from './Driver';
import { household } from '../../builders';

/** Starts with `item` alone, and opens the screen behind one of its editor's link rows. */
export async function openItemScreen(app: Driver, item, rowId, tables = {}, query = '') {
  await app.startWith(household([item], tables), query);
  await app.openItem(item.name);
  await app.tap(rowId);
}

/** Returns from an item's screen to Home, and checks the fixed costs of several months. */
export async function expectCosts(app: Driver, costs: Record<string, string>) {
  await app.tap('back');
  await app.get('item-save').waitFor();
  await app.tap('back');
  await app.expectByMonth('expense-total', costs);
}
