import { DataError } from './DataError';
import { migrateVersion1 } from './version1';

type Migration = (tables: unknown) => unknown;

/** The first turns version 1 into version 2, and so on. A released one never changes. */
const MIGRATIONS: readonly Migration[] = [migrateVersion1];

export const FORMAT = 'fixedcosts-backup';
export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Brings tables up to date. Newer ones are refused, as opening them would drop what is unknown. */
export function migrate(tables: unknown, version: number, chain = MIGRATIONS): unknown {
  if (version > chain.length + 1) throw new DataError('newer', version);
  return chain.slice(version - 1).reduce((migrated, step) => step(migrated), tables);
}
