import { expect, test } from 'vitest';
import { processesForFile } from './support/processes';
import { freshStorage } from './support/storage';
import { clientOf, dinner, must, noticesOf, openWedding, password, type Send } from './support/world';

const start = processesForFile();

async function restartableServer() {
  const settings = { ...(await freshStorage()), RATE_LIMIT: '1000000' };
  let server = await start(settings);
  const send: Send = (...request) => server.send(...request);
  return {
    send,
    stop: (signal: NodeJS.Signals) => server.stop(signal),
    startAgain: async () => void (server = await start(settings)),
  };
}

test('after each of 20 kills amid decisions, every acknowledged one is there with its notice', async () => {
  const server = await restartableServer();
  const world = await openWedding(server.send);
  const guests = await Promise.all(Array.from({ length: 8 }, () => world.addGuest()));
  let cutOff = 0;

  for (let kill = 0; kill < 20; kill += 1) {
    const requests: { id: string; tableId: string }[] = [];
    for (let dinners = 0; dinners < 3; dinners += 1) {
      const event = await must(world.manager.post(`${world.path}/events`, dinner));
      const table = await must(
        world.manager.post(`${world.path}/events/${event.id}/tables`, { label: '1', seats: guests.length }),
      );
      const asked = await Promise.all(
        guests.map((guest) => must(guest.post(`/events/${event.id}/reservations`, { partySize: 1 }))),
      );
      requests.push(...asked.map(({ id }) => ({ id, tableId: table.id })));
    }
    const accept = ({ id, tableId }: (typeof requests)[number]) =>
      world.manager.patch(`/reservations/${id}`, { action: 'accept', tableId }, { 'idempotency-key': id });

    async function stored() {
      const [lists, notices] = await Promise.all([
        Promise.all(guests.map(async (guest) => (await must(guest.get('/reservations/mine'))).items)),
        Promise.all(guests.map(noticesOf)),
      ]);
      const confirmed = lists.flat().filter(({ status }) => status === 'confirmed');
      return {
        confirmed: confirmed.map(({ id }) => id).sort(),
        told: notices.flatMap((list) => list.map((notice: any) => notice.reservationId)).sort(),
      };
    }

    // Six clients decide, and the kill comes with a different answer each time.
    const acknowledged: string[] = [];
    const queue = [...requests];
    async function decideUntilKilled() {
      for (let request = queue.shift(); request; request = queue.shift()) {
        const answer = await accept(request).catch(() => undefined);
        if (!answer) return void (cutOff += 1);
        expect(answer.status).toBe(200);
        if (acknowledged.push(request.id) === 1 + (kill % 12)) return server.stop('SIGKILL');
      }
    }
    await Promise.all(Array.from({ length: 6 }, decideUntilKilled));
    await server.startAgain();

    const survived = await stored();
    expect(survived.confirmed).toEqual(expect.arrayContaining(acknowledged));
    expect(survived.told).toEqual(survived.confirmed);

    // A retry is safe whether or not the first try was stored.
    await Promise.all(requests.map((request) => must(accept(request))));
    const retried = await stored();
    expect(retried.confirmed).toHaveLength((kill + 1) * requests.length);
    expect(retried.told).toEqual(retried.confirmed);
  }
  expect(cutOff).toBeGreaterThanOrEqual(20);
});

test('a restart keeps everything, sessions included', async () => {
  const server = await restartableServer();
  const world = await openWedding(server.send);
  const { guest, reservation } = await world.seat(3, await world.addTable('1', 8));
  const ofGuest = [
    '/me',
    '/weddings',
    '/notices',
    '/reservations/mine',
    `/reservations/${reservation.id}/history`,
  ];
  const ofManager = ['members', 'events', 'tables', 'reservations'].map((part) => `${world.path}/${part}`);
  const readAll = () =>
    Promise.all([
      ...ofGuest.map((path) => must(guest.get(path))),
      ...ofManager.map((path) => must(world.manager.get(path))),
    ]);

  const before = await readAll();
  expect(await server.stop('SIGTERM')).toBe(0);
  await server.startAgain();

  expect(await readAll()).toEqual(before);
  await must(clientOf(server.send).post('/auth/login', { phone: guest.phone, password }));
});
