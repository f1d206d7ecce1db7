import { current, type Draft, isDraft } from '@reduxjs/toolkit';

import { indexById } from '../budget/collections';

// Reducers change tables through these. They work on the plain rows, since walking thousands of
// Immer drafts is slow, and they keep a table's identity when nothing in it changes.

const plain = <Row>(table: Row[]): Row[] =>
  isDraft(table) ? current<Row[]>(table as Draft<Row>[]) : table;

/** Replaces the rows with the same ids, and adds the others at the end. */
export function putRows<Row extends { id: string }>(table: Row[], ...rows: NoInfer<Row>[]): Row[] {
  if (rows.length === 0) return table;
  return [...indexById([...plain(table), ...rows]).values()];
}

export function mapRows<Row>(table: Row[], change: (row: Row) => Row): Row[] {
  const rows = plain(table);
  const next = rows.map(change);
  return next.some((row, at) => row !== rows[at]) ? next : table;
}

/** Removes the rows whose field holds one of the values. */
export function withoutRows<
  Field extends string,
  Row extends { id: string } & Partial<Record<Field, string>>,
>(table: Row[], field: Field, values: readonly string[]): Row[] {
  const gone = new Set<string | undefined>(values);
  const next = plain(table).filter((row) => !gone.has(row[field]));
  return next.length < table.length ? next : table;
}
