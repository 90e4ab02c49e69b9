import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/inProcess';
import { must, openWedding, refusal } from '../support/world';

const server = serverForFile({ LOG_LEVEL: 'silent' });
const pragma = async (text: string) =>
  (await sql.raw(`pragma ${text}`).execute(server.database.read)).rows[0];

// A killed process loses nothing that the system has buffered, so the crash test cannot show this.
test('every commit is synced to disk', async () => {
  expect(await pragma('synchronous')).toEqual({ synchronous: 2 });
});

test('a write that fails takes nothing from the others in its group, and announces nothing', async () => {
  const world = await openWedding(server.send);
  const announced: unknown[] = [];
  server.database.bulletins.on('committed', (bulletins) => announced.push(...bulletins));
  const append = (letter: string) =>
    server.database.write(async ({ db, announce }) => {
      await sql`update weddings set title = title || ${letter} where id = ${world.wedding.id}`.execute(db);
      announce({ type: 'signedOut', userId: letter });
      if (letter === 'b') throw new Error('No.');
    });

  const outcomes = await Promise.allSettled(['a', 'b', 'c'].map(append));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await must(world.manager.get('/weddings'))).items[0].title).toBe('Maya & Tomac');
  expect(announced).toMatchObject([{ userId: 'a' }, { userId: 'c' }]);
});

test('a cached statement names its columns rightly after a migration', async () => {
  const run = async (text: string) => (await sql.raw(text).execute(server.database.read)).rows;
  await run('create table sample as select 1 as one');
  expect(await run('select *, 3 as three from sample')).toEqual([{ one: 1, three: 3 }]);
  await run('alter table sample add two default 2');
  expect(await run('select *, 3 as three from sample')).toEqual([{ one: 1, two: 2, three: 3 }]);
});

test('a full disk gives 503 and keeps no half of a write, and writes resume once there is room', async () => {
  const world = await openWedding(server.send);
  const tables = `${world.eventPath}/tables`;
  const addMany = () => world.manager.post(`${tables}/batch`, { count: 500, seats: 8 });

  await pragma('max_page_count = 1');
  expect(await addMany()).toMatchObject(refusal(503, 'unavailable'));
  expect((await must(world.manager.get(tables))).items).toEqual([]);
  await expect(
    server.database.write(({ db }) =>
      sql`update weddings set title = ${'x'.repeat(1e6)} where id = ${world.wedding.id}`.execute(db),
    ),
  ).rejects.toSatisfy(server.database.isOutage);

  await pragma('max_page_count = 1000000');
  await must(addMany());
});
