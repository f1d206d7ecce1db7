/** A calendar day, `YYYY-MM-DD`. It is the same in every time zone and sorts as text. */
export type Day = string;

/** A calendar month, `YYYY-MM`. */
export type Month = string;

/** An instant in ISO 8601, such as `2027-01-07T09:00:00.000Z`. */
export type Timestamp = string;
