import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

/** Android's passcode prompt is an activity of its own, so the app resumes just as it closes. */
const OWN_RESUME_WINDOW_MS = 1000;

/**
 * Calls `prompt` on mount and after each return from the background that the prompt did not cause.
 * Returns a function that calls it on demand. At most one call is pending at a time.
 */
export function useUnlockPrompt(prompt: () => Promise<void>): () => void {
  const { clock } = useServices();
  const isPending = useRef(false);
  const closedAt = useRef(0);

  function showPrompt() {
    if (isPending.current) return;
    isPending.current = true;
    void prompt().finally(() => {
      isPending.current = false;
      closedAt.current = clock.now().getTime();
    });
  }

  const showPromptUnlessJustClosed = useEffectEvent(() => {
    if (Math.abs(clock.now().getTime() - closedAt.current) > OWN_RESUME_WINDOW_MS) showPrompt();
  });

  useEffect(() => {
    // iOS also mounts the app when it starts it for the background task.
    let wasInBackground = AppState.currentState === 'background';
    if (!wasInBackground) showPromptUnlessJustClosed();

    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') wasInBackground = true;
      if (status === 'active' && wasInBackground) {
        wasInBackground = false;
        showPromptUnlessJustClosed();
      }
    });
    return () => subscription.remove();
  }, []);

  return showPrompt;
}
