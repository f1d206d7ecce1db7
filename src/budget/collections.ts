export function sumBy<Row>(rows: readonly Row[], valueOf: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + valueOf(row), 0);
}

export type NonEmpty<Row> = [Row, ...Row[]];

/** Groups in the order in which their keys first appear. Hermes has no `Map.groupBy`. */
export function groupBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string) {
  const groups = new Map<string, NonEmpty<Row>>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Orders days, months, ids and other text that sorts by code unit. */
export function compareText(first: string, second: string): number {
  return first < second ? -1 : first > second ? 1 : 0;
}

/** Compares days, months or payment keys. */
export const pickEarlier = (first: string, second: string) => (first < second ? first : second);

/** Compares days, months or payment keys. */
export const pickLater = (first: string, second: string) => (first > second ? first : second);

/** Returns the rows of `rows` that remain after each row of `others` cancels one equal row. */
export function subtractRows<Row>(
  rows: readonly Row[],
  others: readonly Row[],
  isEqual: (a: Row, b: Row) => boolean,
) {
  const unmatched = [...others];
  return rows.filter((row) => {
    const index = unmatched.findIndex((other) => isEqual(row, other));
    if (index >= 0) unmatched.splice(index, 1);
    return index < 0;
  });
}
