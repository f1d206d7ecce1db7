/** The device's language and region settings. A field is `null` if the system does not report it. */
export interface DeviceLocale {
  /** ISO 639, such as `pt`. It need not be one of the app's languages. */
  languageCode: string | null;
  /** ISO 3166, such as `BR`. */
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
  /** 0 is Sunday and 6 is Saturday, as in `Date.prototype.getDay`. */
  firstWeekday: number | null;
  uses24HourClock: boolean | null;
}
