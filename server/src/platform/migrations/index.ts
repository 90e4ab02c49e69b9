import { Migrator, sql, type Migration } from 'kysely';
import type { Queries } from '../database';
import { reservations } from './001-reservations';

const statements = (list: string[]): Migration => ({
  async up(db) {
    for (const statement of list) await sql.raw(statement).execute(db);
  },
});

/** Written in the SQL that SQLite and PostgreSQL share. A released migration is never edited. */
const migrations: Record<string, Migration> = {
  '001-reservations': statements(reservations),
};

export async function migrate(db: Queries) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
