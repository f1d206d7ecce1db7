import { defineTexts } from '../defineTexts';

export const lock = defineTexts({
  en: {
    title: 'App lock',
    detail: 'Biometrics or your phone’s passcode',
    prompt: 'Confirm that it is you',
    locked: 'Monthroom is locked',
    howTo: 'Use your face, fingerprint or passcode to open it.',
    unlock: 'Unlock',
    deviceLockGone:
      'This phone no longer has a passcode or biometrics, so the app lock cannot work.',
    goOnWithout: 'Continue without the lock',
    refused: 'Not confirmed, so the app lock stays as it was.',
    noDeviceLock: 'Set up a passcode or biometrics in your phone’s settings first.',
  },
  de: {
    title: 'App-Sperre',
    detail: 'Biometrie oder der Code deines Handys',
    prompt: 'Bestätige, dass du es bist',
    locked: 'Monthroom ist gesperrt',
    howTo: 'Öffne die App mit Gesicht, Fingerabdruck oder Code.',
    unlock: 'Entsperren',
    deviceLockGone:
      'Dieses Handy hat keinen Code und keine Biometrie mehr, deshalb kann die App-Sperre nicht greifen.',
    goOnWithout: 'Ohne Sperre weiter',
    refused: 'Nicht bestätigt, deshalb bleibt die App-Sperre, wie sie war.',
    noDeviceLock: 'Richte zuerst in den Einstellungen deines Handys einen Code oder Biometrie ein.',
  },
});
