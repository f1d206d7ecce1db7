import { DataError, type DataProblem } from './DataError';

// Every launch checks every stored value, which takes yup too long in a large household.
// These readers check a value and give it its clean form in one pass.

export type Reader<Value> = (raw: unknown) => Value;

const isAbsent = (raw: unknown) => raw === undefined || raw === null;

export const isRecord = (raw: unknown): raw is Record<string, unknown> =>
  typeof raw === 'object' && raw !== null && !Array.isArray(raw);

function refuse(raw: unknown, problem: DataProblem = 'invalid'): never {
  throw new DataError(isAbsent(raw) ? 'missing' : problem, raw);
}

function readAt<Value>(key: string | number, read: Reader<Value>, raw: unknown): Value {
  try {
    return read(raw);
  } catch (error) {
    if (error instanceof DataError) error.path.unshift(key);
    throw error;
  }
}

export const flag: Reader<boolean> = (raw) => (typeof raw === 'boolean' ? raw : refuse(raw));

export const text =
  (isValid: (value: string) => boolean, problem?: DataProblem): Reader<string> =>
  (raw) =>
    typeof raw === 'string' && isValid(raw) ? raw : refuse(raw, problem);

export const integer =
  (min: number, max: number, problem?: DataProblem): Reader<number> =>
  (raw) =>
    typeof raw === 'number' && Number.isInteger(raw) && raw >= min && raw <= max
      ? raw
      : refuse(raw, problem);

export const oneOf =
  <const Value>(values: readonly Value[]): Reader<Value> =>
  (raw) =>
    values.find((value) => value === raw) ?? refuse(raw);

export const withDefault =
  <Value>(read: Reader<Value>, fallback: Value): Reader<Value> =>
  (raw) =>
    isAbsent(raw) ? fallback : read(raw);

export const optional = <Value>(read: Reader<Value>) =>
  withDefault<Value | undefined>(read, undefined);

export const list =
  <Value>(read: Reader<Value>): Reader<Value[]> =>
  (raw) =>
    Array.isArray(raw) ? raw.map((row, index) => readAt(index, read, row)) : refuse(raw);

export const optionalList = <Value>(read: Reader<Value>) => withDefault(list(read), []);

/** A reader for every field, so that a field added to a type cannot be forgotten here. */
export type Fields<Row> = { [Key in keyof Required<Row>]: Reader<Row[Key]> };

export function record<Row>(fields: Fields<Row>): Reader<Row> {
  const keys = Object.keys(fields) as (keyof Row & string)[];
  return (raw) => {
    if (!isRecord(raw)) return refuse(raw);
    const row: Partial<Row> = {};
    for (const key of keys) {
      const value = readAt(key, fields[key], raw[key]);
      if (value !== undefined) row[key] = value;
    }
    return row as Row;
  };
}

/** Reads an object whose keys are data. */
export const dictionary =
  <Value>(readKey: Reader<string>, read: Reader<Value>): Reader<Record<string, Value>> =>
  (raw) =>
    isRecord(raw)
      ? Object.fromEntries(
          Object.entries(raw).map(([key, value]) => [readKey(key), readAt(key, read, value)]),
        )
      : refuse(raw);
