import { shallowEqual } from 'react-redux';

import type { StoredState } from '../../types/household';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface Options {
  /** What the storage holds already. */
  saved: StoredState;
  commit(state: StoredState): Promise<void>;
  onResult(isSaved: boolean): void;
}

/** Keeps the storage up with the newest state. Changes made during a write share the next one. */
export function createSaver({ saved: initial, commit, onResult }: Options) {
  /** Unknown after a failed write, which may have reached the disk all the same. */
  let saved: StoredState | undefined = initial;
  let newest = initial;
  let run = Promise.resolve(true);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let isActive = true;

  async function catchUp(): Promise<boolean> {
    const state = newest;
    if (shallowEqual(state, saved)) return true;
    if (!isActive) return false;
    clearTimeout(retry);
    try {
      await commit(state);
      saved = state;
      retryMs = FIRST_RETRY_MS;
    } catch {
      saved = undefined;
      retry = setTimeout(flush, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
    onResult(saved === state);
    return saved === state;
  }

  /** Resolves to whether everything up to now is stored. */
  function flush(): Promise<boolean> {
    run = run.then(catchUp);
    return run;
  }

  function setActive(active: boolean): void {
    isActive = active;
    if (active) void flush();
    else clearTimeout(retry);
  }

  return {
    flush,
    setActive,

    save(state: StoredState): Promise<boolean> {
      newest = state;
      return flush();
    },

    /** Makes one last try, then leaves the storage to a successor, unless that fails to start. */
    async handOver<Successor>(start: () => Promise<Successor>): Promise<Successor> {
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
