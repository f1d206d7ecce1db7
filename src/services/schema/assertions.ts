import { DataError, type DataProblem } from './DataError';

export type Path = (string | number)[];

export function assertCondition(
  condition: boolean,
  problem: DataProblem,
  value: unknown,
  path: Path,
): void {
  if (!condition) throw new DataError(problem, value, path);
}

/** Asserts that no key repeats. Returns a function that asserts that a reference is one of them. */
export function assertUniqueKeys(table: string, keys: readonly string[]) {
  const seen = new Set<string>();
  keys.forEach((key, index) => {
    assertCondition(!seen.has(key), 'duplicate', key, [table, index]);
    seen.add(key);
  });
  return (reference: string, ...path: Path) =>
    assertCondition(seen.has(reference), 'dangling', reference, path);
}
