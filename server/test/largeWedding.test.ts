import { limits } from '@wedding/contract';
import { expect, test } from 'vitest';
import { seatCrowd } from './support/crowd';
import { serverForFile } from './support/inProcess';
import { listen } from './support/live';
import { must, openWedding } from './support/world';

const server = serverForFile();

test('an event is deleted with the most members there can be, all seated, and each is told', async () => {
  const world = await openWedding(server.send);
  const { guest, reservation } = await world.seat(2, await world.addTable('Head', 2));
  const others = limits.membersPerWedding - 1;
  await seatCrowd(server.database, world, others - 1);
  const live = await listen(await server.app.listen({ host: '127.0.0.1', port: 0 }), guest);

  // Every other writer of the wedding waits for this one, so it may not go party by party.
  const { write } = server.database;
  let statements = 0;
  server.database.write = (work) =>
    write(({ db, announce }) => {
      const counted = db.withPlugin({
        transformQuery: ({ node }) => node,
        transformResult: async ({ result }) => ((statements += 1), result),
      });
      return work({ db: counted, announce });
    });
  await must(world.manager.delete(world.eventPath));
  expect(statements).toBeLessThan(100);

  await live.hears({ kind: 'event_deleted', reservationId: reservation.id });
  const { read } = server.database;
  const rows = await Promise.all([
    read.selectFrom('reservations').select('id').where('cancelCause', '=', 'event_deleted').execute(),
    read.selectFrom('reservationHistory').select('rev').where('action', '=', 'cancel').execute(),
    read.selectFrom('notices').select('userId').distinct().where('kind', '=', 'event_deleted').execute(),
  ]);
  expect(rows.map(({ length }) => length)).toEqual([others, others, others]);
});
