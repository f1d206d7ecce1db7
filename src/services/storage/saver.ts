import { shallowEqual } from 'react-redux';

import type { StoredState } from '../../types/household';
import { DataError } from '../schema/DataError';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const SLOW_SAVE_THRESHOLD_MS = 3000;

/** `invalidState` means that the state failed validation, so storage was not written. */
export type SaveStatus = 'saved' | 'slow' | 'writeFailed' | 'invalidState';

interface Options {
  /** The state that storage already holds. */
  initialState: StoredState;
  commit(state: StoredState): Promise<void>;
  onStatus(status: SaveStatus): void;
}

/** Writes the latest state and retries failures. Changes made during a write share the next one. */
export function createSaver({ initialState, commit, onStatus }: Options) {
  /** `undefined` after a failed write, which may have reached the disk regardless. */
  let savedState: StoredState | undefined = initialState;
  let latestState = initialState;
  let lastWrite = Promise.resolve(true);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isActive = true;
  const retryListeners: (() => void)[] = [];

  async function writeLatestState(): Promise<boolean> {
    const state = latestState;
    if (shallowEqual(state, savedState)) return true;
    if (!isActive) return false;
    clearTimeout(retryTimer);
    // After a failure the status keeps its cause until a retry succeeds.
    const slowTimer = savedState && setTimeout(() => onStatus('slow'), SLOW_SAVE_THRESHOLD_MS);
    try {
      await commit(state);
    } catch (error) {
      savedState = undefined;
      retryTimer = setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      onStatus(error instanceof DataError ? 'invalidState' : 'writeFailed');
      return false;
    } finally {
      clearTimeout(slowTimer);
    }
    savedState = state;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    onStatus('saved');
    for (const listener of retryListeners.splice(0)) listener();
    return true;
  }

  /** Resolves to whether every change so far is stored. */
  function flush(): Promise<boolean> {
    lastWrite = lastWrite.then(writeLatestState);
    return lastWrite;
  }

  function setActive(active: boolean): void {
    isActive = active;
    if (active) void flush();
    else clearTimeout(retryTimer);
  }

  return {
    flush,
    setActive,

    save(state: StoredState): Promise<boolean> {
      latestState = state;
      return flush();
    },

    /** Resolves once every change so far is stored, after any number of retries. */
    async waitUntilSaved(): Promise<void> {
      if (!(await flush())) await new Promise<void>((resolve) => retryListeners.push(resolve));
    },

    /** Flushes, then stops writing so that `start` can own storage. Resumes if `start` rejects. */
    async transferOwnership<Successor>(start: () => Promise<Successor>): Promise<Successor> {
      await flush();
      setActive(false);
      try {
        return await start();
      } catch (error) {
        setActive(true);
        throw error;
      }
    },
  };
}

export type Saver = ReturnType<typeof createSaver>;
