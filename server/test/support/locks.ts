import pg from 'pg';
import { expect, onTestFinished } from 'vitest';
import { runSql } from './cluster';

/** Holds a wedding's lock from outside the server, as a slow write would. Gives a way to let go. */
export async function holdWedding(url: string, weddingId: string) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from weddings where id = $1 for no key update nowait', [weddingId]);
  return () => client.query('rollback');
}

export const untilWaitingForLocks = (url: string, count: number) =>
  expect
    .poll(async () => {
      const blocked = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      return (await runSql(url, blocked)).length;
    })
    .toBeGreaterThanOrEqual(count);
