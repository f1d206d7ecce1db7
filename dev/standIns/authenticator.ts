import type { Authenticator } from '../../src/services/lock';

/**
 * A click stands for the owner's finger, so a prompt that the app opens by itself goes unanswered.
 * In the mode `fail` nobody is recognised, and in `none` the device has no lock.
 */
export function createAuthenticator(mode: string | null): Authenticator {
  let hasClicked = false;
  document.addEventListener('click', () => (hasClicked = true), { capture: true });
  document.addEventListener('visibilitychange', () => (hasClicked = false), { capture: true });

  return {
    isAvailable: async () => mode !== 'none',
    authenticate: async () => hasClicked && mode !== 'fail',
  };
}
