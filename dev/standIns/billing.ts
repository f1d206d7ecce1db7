import type { Billing, ProStatus } from '../../src/services/billing';
import type { KeyValueStorage } from '../../src/services/storage/interfaces';

const SLOW_MS = 2000;

/** A store in which a purchase succeeds, unless `mode` is `silent`, `unreachable`, `refunded` or `none`. */
export function createBilling(
  system: KeyValueStorage,
  isOwned: boolean,
  mode: string | null,
): Billing | undefined {
  async function answer(buys: boolean): Promise<ProStatus> {
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MS));
    if (mode === 'silent') await new Promise(() => undefined);
    if (mode === 'unreachable') throw new Error('The store is unreachable.');
    if (mode === 'refunded') await system.removeItem('purchase');
    else if (buys) await system.setItem('purchase', 'pro');
    return isOwned || (await system.getItem('purchase')) ? 'owned' : 'notOwned';
  }

  if (mode === 'none') return undefined;
  return {
    getProStatus: () => answer(false),
    purchasePro: () => answer(true),
    restore: () => answer(false),
  };
}
