import { type OpenStore, openStore } from '.';
import { firstLaunchState } from './firstLaunch';
import { DEFAULT_DEVICE_SETTINGS } from '../constants/defaults';
import type { Services } from '../services';
import type { Snapshot } from '../services/storage/snapshot';
import type { OpenFailure, SnapshotRepository } from '../services/storage/snapshotRepository';
import type { Household, StoredState } from '../types/household';

export type Launch =
  ({ outcome: 'running' } & OpenStore) | { outcome: OpenFailure; snapshot?: Snapshot };

/** Starts the store only on data that is whole. In every other case, nothing can write. */
export async function launch(services: Services, repository: SnapshotRepository): Promise<Launch> {
  const { outcome, snapshot } = await repository.open();
  if (outcome !== 'valid' && outcome !== 'firstLaunch') return { outcome, snapshot };
  const state = snapshot?.state ?? firstLaunchState(services.locale);
  return { outcome: 'running', ...(await openStore(services, repository, state)) };
}

/** Stores a state that the user chose in recovery, and starts on it. */
export async function launchWith(
  services: Services,
  repository: SnapshotRepository,
  state: StoredState,
): Promise<Launch> {
  await repository.commit(state);
  return { outcome: 'running', ...(await openStore(services, repository, state)) };
}

export function restoredState(household: Household, known: StoredState | undefined): StoredState {
  return {
    ...household,
    device: { ...(known?.device ?? DEFAULT_DEVICE_SETTINGS), onboarded: true },
  };
}
