import type { Driver } from './Driver';

/** Visits the screens and sheets behind the link rows of the editor that is open. */
export async function tourItemScreens(app: Driver, look, { inScreen, inSheet }) {
  await inScreen('item-history', 'item-history', async () => {
    await inSheet('price-change', 'price-add');
    await inSheet('history-step', 'history-step', async () => {
      await app.tap('action-remove');
      await look('history-step-removal');
    });
    await inSheet('item-start', 'history-start');
  });
  await inScreen('item-contract', 'item-contract', () => inSheet('contract', 'contract-term'));
  await inScreen('item-lifecycle', 'item-lifecycle', async () => {
    await inSheet('pause', 'pause-row');
    await inSheet('end', 'end-row');
  });
}

/** Visits, from Home, the entry of a spread bill with a contract, and then that contract. */
export async function tourSpreadBill(app: Driver, look, { inScreen, inSheet }, name) {
  await inScreen('entry-share', app.get('entry-row', name), async () => {
    await app.tap('entry-bill');
    await look('entry-bill');
    await inScreen('editor-bill', 'entry-edit-item', () =>
      inScreen('deadline', 'item-contract', () => inSheet('contract-term', 'contract-term')),
    );
  });
}
