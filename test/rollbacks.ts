import { createRollbackRepository } from '../src/services/storage/rollbackRepository';
import { importHousehold } from '../src/store/thunks/importing';

export const joinItemNames = ({ recurringItems }) => recurringItems.map(({ name }) => name).join();

/** Decodes every rollback snapshot, newest first, and returns the item names of each. */
export async function listRollbackContents(services) {
  const rollbacks = createRollbackRepository(services);
  const snapshots = await Promise.all(
    (await rollbacks.list()).map(({ slot }) => rollbacks.read(slot)),
  );
  return snapshots.map(({ state }) => joinItemNames(state));
}

export async function restoreRollbackSnapshot({ services, dispatch }, index) {
  const rollbacks = createRollbackRepository(services);
  const { slot } = (await rollbacks.list())[index];
  await dispatch(importHousehold((await rollbacks.read(slot)).state, slot));
}
