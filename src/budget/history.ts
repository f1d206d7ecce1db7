import { compareText } from './collections';
import { FIRST_MONTH } from '../constants/limits';
import type { Change, History, PaymentKey } from '../types/item';

/** Binary search for the last row with `from <= key`. Returns -1 if there is none. */
export function findIndexAt(rows: readonly { from: string }[], key: string): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const row = rows[middle];
    if (row && row.from <= key) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export const createHistory = <Value>(value: Value): History<Value> => [
  { from: FIRST_MONTH, value },
];

/** Returns the change that applies to `key`, which is a payment key or a month. */
export function getChangeAt<Value>(history: History<Value>, key: PaymentKey): Change<Value> {
  const latest = history[history.length - 1];
  if (latest && latest.from <= key) return latest;
  return history[findIndexAt(history, key)] ?? history[0];
}

/** Builds a history from `initial` and `changes` in any order. The last of one `from` wins. */
export function buildHistory<Value>(
  initial: Change<Value>,
  changes: readonly Change<Value>[],
): History<Value> {
  const changesByKey = new Map([initial, ...changes].map((change) => [change.from, change]));
  const sorted = [...changesByKey.values()].sort((a, b) => compareText(a.from, b.from));
  const [first = initial, ...later] = sorted.filter(
    ({ value }, index) => value !== sorted[index - 1]?.value,
  );
  return [first, ...later];
}

/** Applies `value` to every key from `from` through `through`, and on up to the next change. */
export function setValue<Value>(
  history: History<Value>,
  from: PaymentKey,
  value: Value,
  through = from,
): History<Value> {
  const kept = history.filter((change) => change.from < from || change.from > through);
  return buildHistory(history[0], [...kept, { from, value }]);
}

/** Lets the previous value continue at `from`. The initial value cannot be removed. */
export function removeChange<Value>(history: History<Value>, from: PaymentKey): History<Value> {
  return buildHistory(
    history[0],
    history.filter((change) => change.from !== from),
  );
}

export function mapHistory<Value>(
  [initial, ...later]: History<Value>,
  transform: (value: Value) => Value,
): History<Value> {
  const mapChange = ({ from, value }: Change<Value>) => ({ from, value: transform(value) });
  return [mapChange(initial), ...later.map(mapChange)];
}
