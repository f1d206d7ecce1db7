import { v4 as uuid } from 'uuid';

import { createAuthenticator } from './authenticator';
import { createBilling } from './billing';
import { feedback } from './feedback';
import { cloudDrive, createBackupFolder, createFolderAccess, files } from './files';
import { createLocale } from './locale';
import { createMarker } from './marker';
import { createNotifier } from './notifier';
import { createStorage } from './storage';
import appConfig from '../../app.json';
import type { Services } from '../../src/services';
import { createQueue } from '../../src/services/queue';

/** The phone's services as a browser can give them. docs/architecture.md lists the options. */
export function createStandIns(options: URLSearchParams): Services {
  // A sample has storage of its own, so it never replaces what was typed in.
  const area = options.get('sample') ?? 'own';
  const system = createStorage(`${area}:system`);

  return {
    appVersion: appConfig.expo.version,
    appWindow: {
      hideSplash: () => void performance.mark('splash hidden'),
      setBackground: (color) => document.body.style.setProperty('background-color', color),
      setAppearance: (_, scheme) => document.body.style.setProperty('color-scheme', scheme),
    },
    feedback,
    clock: { now: () => new Date() },
    locale: createLocale(options.get('locale')),
    newId: () => uuid(),
    queue: createQueue(),
    storage: createStorage(area),
    marker: createMarker(system),
    crypto,
    files,
    backupQueue: createQueue(),
    backupFolder: createBackupFolder(area),
    folders: createFolderAccess(area, options.get('folder')),
    cloudDrive,
    backupSchedule: {
      start: () => system.setItem('schedule', 'on'),
      stop: () => system.removeItem('schedule'),
    },
    passphrase: {
      get: () => system.getItem('passphrase'),
      set: (secret) => system.setItem('passphrase', secret),
      clear: () => system.removeItem('passphrase'),
    },
    notifier: createNotifier(system, options.get('notifications')),
    authenticator: createAuthenticator(options.get('auth')),
    screenGuard: {
      setGuarded: async (isGuarded) =>
        void document.body.toggleAttribute('data-guarded', isGuarded),
    },
    billing: createBilling(system, options.get('pro') === '1', options.get('store')),
  };
}
