import { DEFAULT_CURRENCY } from './currencies';
import { DEFAULT_THEME_ID } from './themes';
import type { DeviceSettings } from '../types/device';
import type { Settings } from '../types/settings';
import type { SplitSettings } from '../types/split';

export const DEFAULT_SETTINGS: Settings = {
  themeId: DEFAULT_THEME_ID,
  appearance: 'system',
  language: 'en',
  currency: DEFAULT_CURRENCY,
  reminderHour: 9,
};

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  onboarded: false,
  lockEnabled: false,
  proOwned: false,
  autoBackup: false,
  backupTarget: 'device',
};

export const DEFAULT_SPLIT: SplitSettings = { mode: 'equal', customPercentPerson1: 50 };

export const DEFAULT_REMINDER_DAYS = 3;
