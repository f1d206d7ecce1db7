import type { Month } from './calendar';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The settings that travel with the household in a backup. */
export interface Settings {
  themeId: string;
  appearance: (typeof APPEARANCES)[number];
  language: Language;
  /** An ISO 4217 code. It labels amounts and converts nothing. */
  currency: string;
  reminderHour: number;
  /** The household's first complete month. It is set when the first item is entered. */
  firstMonth?: Month;
}
