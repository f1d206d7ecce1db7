export interface Authenticator {
  /** False only when the device definitely has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  /** Asks for biometrics, with the passcode to fall back on. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}

/** Keeps the screen out of the app switcher. */
export interface ScreenGuard {
  setGuarded(isGuarded: boolean): Promise<void>;
}

type Verdict = 'confirmed' | 'refused' | 'noDeviceLock';

/** Asks whether the phone's owner is holding it. An error counts as a refusal. */
export async function verifyOwner(
  authenticator: Authenticator,
  prompt: Parameters<Authenticator['authenticate']>[0],
): Promise<Verdict> {
  try {
    if (!(await authenticator.isAvailable())) return 'noDeviceLock';
    return (await authenticator.authenticate(prompt)) ? 'confirmed' : 'refused';
  } catch {
    return 'refused';
  }
}
