import { type OpenStore, openStore } from '.';
import { createFirstLaunchState } from './firstLaunch';
import type { Services } from '../services';
import type { Snapshot } from '../services/storage/snapshot';
import type { OpenFailure, SnapshotRepository } from '../services/storage/snapshotRepository';
import type { StoredState } from '../types/household';

type RunningLaunch = { outcome: 'running' } & OpenStore;
export type Launch = RunningLaunch | { outcome: OpenFailure; snapshot?: Snapshot };

/** Starts the store only on valid data or a first launch. In every other case nothing can write. */
export async function launch(services: Services, repository: SnapshotRepository): Promise<Launch> {
  const { outcome, snapshot } = await repository.open();
  if (outcome !== 'valid' && outcome !== 'firstLaunch') return { outcome, snapshot };
  const state = snapshot?.state ?? createFirstLaunchState(services.locale);
  return { outcome: 'running', ...(await openStore(services, repository, state)) };
}

/**
 * Replaces the stored data with `replacement`, which the user chose in recovery, and starts the
 * store on it. The app lock stays on if it was on, whatever `replacement` says.
 */
export async function launchWith(
  services: Services,
  repository: SnapshotRepository,
  replacement: StoredState,
  restoredSlot?: string,
): Promise<RunningLaunch> {
  const lockEnabled = replacement.device.lockEnabled || (await repository.wasLockEnabled());
  const state = { ...replacement, device: { ...replacement.device, lockEnabled } };
  await repository.replace(state, restoredSlot);
  return { outcome: 'running', ...(await openStore(services, repository, state)) };
}
