import { addPeople } from '../../src/demo/sampleWedding';
import { chunks, rowsPerStatement, type Database } from '../../src/platform/database';
import { newId, now } from '../../src/platform/stamps';
import { must, type openWedding } from './world';

/** Adds guests straight to the database, each seated alone, since signing thousands up would take minutes. */
export async function seatCrowd(
  database: Database,
  world: Awaited<ReturnType<typeof openWedding>>,
  count: number,
) {
  const seats = 20;
  const batch = { count: Math.ceil(count / seats), seats };
  const { items: tables } = await must(world.manager.post(`${world.eventPath}/tables/batch`, batch));
  const guests = (await addPeople(database, count)).map((id, index) => ({
    id,
    tableId: tables[Math.floor(index / seats)].id,
  }));
  const [weddingId, at] = [world.wedding.id, now()];
  const party = {
    weddingId,
    eventId: world.event.id,
    eventName: world.event.name,
    partySize: 1,
    preferenceNote: '',
  };
  const state = { status: 'confirmed', rev: 0, createdAt: at, updatedAt: at } as const;

  for (const chunk of chunks(guests, rowsPerStatement)) {
    await database.write(async ({ db }) => {
      await db
        .insertInto('memberships')
        .values(chunk.map(({ id }) => ({ weddingId, userId: id, role: 'guest', joinedAt: at })))
        .execute();
      await db
        .insertInto('reservations')
        .values(chunk.map(({ id, tableId }) => ({ ...party, ...state, id: newId(), guestId: id, tableId })))
        .execute();
    });
  }
}
