// uuid and the backup's salt both need this to be in place first.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

import appConfig from '../app.json';
import { appWindow } from './appWindow';
import { authenticator } from './authenticator';
import { backupSchedule } from './backupSchedule';
import { cryptography } from './cryptography';
import { backupFolder, marker } from './documents';
import { feedback } from './feedback';
import { cloudDrive, files } from './fileExchange';
import { folders } from './folders';
import { readDeviceLocale } from './locale';
import { notifier } from './notifier';
import { passphrase } from './passphrase';
import { screenGuard } from './screenGuard';
import type { Services } from '../src/services';
import { createQueue } from '../src/services/queue';

/** The phone's services. A store's `Billing` connects here, as `billing`. */
export const deviceServices: Services = {
  appVersion: appConfig.expo.version,
  appWindow,
  feedback,
  clock: { now: () => new Date() },
  locale: readDeviceLocale(),
  newId: () => uuid(),
  queue: createQueue(),
  storage: AsyncStorage,
  marker,
  crypto: cryptography,
  files,
  backupQueue: createQueue(),
  backupFolder,
  folders: Platform.OS === 'android' ? folders : undefined,
  cloudDrive,
  backupSchedule,
  passphrase,
  notifier,
  authenticator,
  screenGuard,
};
