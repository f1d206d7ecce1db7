import type { Driver } from './Driver';
import { createTourSteps, type Inspect } from './tourSteps';

/** Visits the screens and sheets behind the link rows of the editor that is open. */
export async function tourItemScreens(app: Driver, inspect: Inspect) {
  const { visitScreen, visitSheet } = createTourSteps(app, inspect);
  await visitScreen('item-history', 'item-history', async () => {
    await visitSheet('price-change', 'price-add');
    await visitSheet('history-step', 'history-step', async () => {
      await app.tap('action-remove');
      await inspect('history-step-removal');
    });
    await visitSheet('item-start', 'history-start');
  });
  await visitScreen('item-contract', 'item-contract', async () => {
    await visitSheet('contract', 'contract-term');
    await visitSheet('note', 'contract-note-row');
  });
  await visitScreen('item-lifecycle', 'item-lifecycle', async () => {
    await visitSheet('pause', 'pause-row');
    await visitSheet('end', 'end-row');
  });
}

/** Visits, from Home, the entry of a spread bill with a contract, and then that contract. */
export async function tourSpreadBill(app: Driver, inspect: Inspect, name) {
  const { visitScreen, visitSheet } = createTourSteps(app, inspect);
  await visitScreen('entry-share', app.get('entry-row', name), async () => {
    await app.tap('entry-bill');
    await inspect('entry-bill');
    await visitScreen('editor-bill', 'entry-edit-item', () =>
      visitScreen('deadline', 'item-contract', () => visitSheet('contract-term', 'contract-term')),
    );
  });
}
