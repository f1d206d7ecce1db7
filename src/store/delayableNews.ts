import type { AppStore } from '.';

const DELAY_MS = 200;

/** The same store, but its subscribers can be told of changes late. Reading it is never stale. */
export function withDelayableNews(root: AppStore) {
  const waiting = new Set<() => void>();
  let isDelayed = false;

  function tellWaiting() {
    const listeners = [...waiting];
    waiting.clear();
    for (const listener of listeners) listener();
  }

  function subscribe(listener: () => void) {
    const unsubscribe = root.subscribe(() => {
      if (!isDelayed) return listener();
      if (waiting.size === 0) setTimeout(tellWaiting, DELAY_MS);
      waiting.add(listener);
    });
    return () => {
      waiting.delete(listener);
      unsubscribe();
    };
  }

  function setDelayed(delayed: boolean) {
    isDelayed = delayed;
    if (!delayed) tellWaiting();
  }

  return { store: { ...root, subscribe }, setDelayed };
}
