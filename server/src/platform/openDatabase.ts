import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './database';
import { explainFailure } from './operatorError';
import { openPostgres } from './postgres';
import type { Settings } from './settings';
import { openSqlite } from './sqlite';

async function open({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (DATABASE_URL === ':memory:') return openSqlite(DATABASE_URL);
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(join(DATA_DIR, 'wedding.sqlite'));
}

/** Opens the database that the settings name, migrated to this release. */
export const openDatabase = (settings: Settings) =>
  open(settings).catch(explainFailure('Cannot open the database'));
