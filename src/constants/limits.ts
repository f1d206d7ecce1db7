export const MAX_AMOUNT_CENTS = 99_999_999_999;
export const MAX_ITEM_NAME_LENGTH = 60;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_PERSON_NAME_LENGTH = 40;
export const MAX_SCENARIO_NAME_LENGTH = 60;
export const MAX_INTERVAL_COUNT = 999;
export const MAX_PAYMENT_COUNT = 999;
export const MAX_NOTE_LENGTH = 500;
export const MAX_REMINDER_DAYS = 30;

/** How far Home goes either side of the current month. */
export const MONTH_REACH = 120;

/** The span of the calendar. Four-digit years keep days and months sortable as text. */
export const FIRST_MONTH = '1900-01';
export const LAST_MONTH = '9999-12';
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '9999-12-31';

/** Checked for imported files and for each change in the app, but never for stored data. */
export const HOUSEHOLD_LIMITS = {
  /** Includes the scenarios' own items. */
  itemCount: 15_000,
  categoryCount: 1000,
  scenarioCount: 500,
  /** The changes of one item's four histories, plus its pauses. */
  itemChangeCount: 1000,
  /** Allows 4,000 daily items. */
  monthlyPaymentCount: 125_000,
  /** Keeps the sum over all months within `MONTH_REACH` below `Number.MAX_SAFE_INTEGER`. */
  yearlyCents: 100_000_000_000_000,
  /** As compact JSON. Base64 adds a third, which keeps an encrypted file within `MAX_FILE_BYTES`. */
  byteCount: 18_000_000,
} as const;

export type LimitName = keyof typeof HOUSEHOLD_LIMITS;
export const LIMIT_NAMES = Object.keys(HOUSEHOLD_LIMITS) as LimitName[];

export const MIN_PASSPHRASE_LENGTH = 8;
export const MAX_FILE_BYTES = 25_000_000;
/** Stops the growth of data beyond `byteCount`. Android's storage holds three generations of it. */
export const MAX_STORED_BYTES = 85_000_000;
/** For a file with a limit waiver. It holds `MAX_STORED_BYTES` in base64. */
export const MAX_WAIVED_FILE_BYTES = 120_000_000;
export const MAX_KEY_ITERATIONS = 5_000_000;
