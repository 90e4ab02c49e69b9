import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Model, type Command, type Party } from './model';
import { dinner, must, noticesOf, type Answer, type Person } from './world';

const pick = <Item>(items: Item[], index: number) => items[index % items.length];

/** A new wedding on which each action is played twice: against the server, and against the model. */
export async function startGame(manager: Person, guests: Person[], tally: Set<string>) {
  const wedding = await must(manager.post('/weddings', { title: 'Model', timezone: 'UTC' }));
  const path = `/weddings/${wedding.id}`;
  const join = (guest: Person) => must(guest.post('/weddings/join', { code: wedding.joinCode }));
  await Promise.all(guests.map(join));

  const model = new Model(guests.length);
  const carriedOut: { send: () => Promise<Answer>; status: number; id: string }[] = [];
  let eventId: string;
  const tablesPath = () => `${path}/events/${eventId}/tables`;
  const tableAt = (index: number) => pick([...model.seats.keys()], index);
  const partyAt = (index: number): Party | undefined => pick(model.parties.slice(-4), index);

  async function addTables(count: number) {
    const { items } = await must(manager.post(`${tablesPath()}/batch`, { count, seats: 5 }));
    for (const { id, seats } of items) model.seats.set(id, seats);
  }
  async function addEvent() {
    eventId = (await must(manager.post(`${path}/events`, dinner))).id;
    await addTables(2);
  }
  await addEvent();

  function agree(name: string, answer: Answer, status: number) {
    expect(answer.status, `${name}: ${JSON.stringify(answer.body)}`).toBe(status);
    tally.add(`${name} ${status}`);
  }
  async function withKey(write: (headers: Record<string, string>) => Promise<Answer>) {
    const headers = { 'idempotency-key': randomUUID() };
    const answer = await write(headers);
    if (answer.status < 300) carriedOut.push({ send: () => write(headers), ...answer, id: answer.body.id });
    return answer;
  }
  const send = (party: Party, command: Command) =>
    withKey((headers) =>
      (command.action === 'cancel' ? guests[party.guest] : manager).patch(
        `/reservations/${party.id}`,
        command,
        headers,
      ),
    );
  async function play(name: string, party: Party | undefined, command: Command) {
    if (party) agree(name, await send(party, command), model.command(party, command));
  }

  const actions = {
    async ask(who: number, size: number) {
      const [guest, partySize, address] = [
        who % guests.length,
        1 + (size % 4),
        `/events/${eventId}/reservations`,
      ];
      const answer = await withKey((headers) => guests[guest].post(address, { partySize }, headers));
      agree('ask', answer, model.ask(guest, partySize, answer.body.id));
    },
    accept: (party: number, table: number) =>
      play('accept', partyAt(party), { action: 'accept', tableId: tableAt(table) }),
    reject: (party: number) => play('reject', partyAt(party), { action: 'reject' }),
    unseat: (party: number) =>
      play('unseat', partyAt(party), { action: 'reject', from: 'confirmed', reason: 'Closed' }),
    cancel: (party: number) => play('cancel', partyAt(party), { action: 'cancel' }),
    move: (party: number, from: number) =>
      play('move', partyAt(party), {
        action: 'move',
        fromTableId: tableAt(from),
        tableId: tableAt(from + 1),
      }),

    async race(index: number, table: number) {
      const party = partyAt(index);
      if (!party) return;
      const commands: Command[] = [{ action: 'accept', tableId: tableAt(table) }, { action: 'reject' }];
      const wasPending = party.status === 'pending';
      const answers = await Promise.all(commands.map((command) => send(party, command)));
      const winners = commands.filter((_, side) => answers[side].status === 200);
      expect(winners, 'one winner for each decision').toHaveLength(wasPending ? 1 : 0);
      for (const winner of winners) expect(model.command(party, winner)).toBe(200);
      tally.add(`race ${winners.length}`);
    },
    async retry(index: number) {
      const earlier = pick(carriedOut, index);
      if (!earlier) return;
      const answer = await earlier.send();
      agree('retry', answer, earlier.status);
      expect(answer.body).toMatchObject({
        id: earlier.id,
        status: model.parties.find(({ id }) => id === earlier.id)!.status,
      });
    },
    async resize(index: number, size: number) {
      const [table, seats] = [tableAt(index), 1 + (size % 5)];
      agree('resize', await manager.patch(`${tablesPath()}/${table}`, { seats }), model.resize(table, seats));
    },
    async replaceTable(index: number) {
      const table = tableAt(index);
      agree('deleteTable', await manager.delete(`${tablesPath()}/${table}`), model.deleteTable(table));
      if (!model.seats.has(table)) await addTables(1);
    },
    async leaveAndReturn(who: number, byManager: number) {
      const guest = pick(guests, who);
      const heldOne = model.activeOf(guests.indexOf(guest));
      const answer = await (byManager % 2 ? manager : guest).delete(`${path}/members/${guest.id}`);
      agree('leave', answer, model.leave(guests.indexOf(guest)));
      // A manager is not told of their own step.
      if (heldOne && byManager % 2) model.toldManager.pop();
      await join(guest);
    },
    async replaceEvent() {
      agree('deleteEvent', await manager.delete(`${path}/events/${eventId}`), model.deleteEvent());
      carriedOut.length = 0;
      await addEvent();
    },
  };

  async function checkSeating() {
    const [{ items: stored }, { items: tables }] = await Promise.all([
      must(manager.get(`${path}/reservations`)),
      must(manager.get(tablesPath())),
    ]);
    for (const { id, seats, seatsFree } of tables) {
      const seated = stored.reduce(
        (sum: number, row: any) => sum + (row.tableId === id ? row.partySize : 0),
        0,
      );
      expect(seated, 'no table over its seats').toBeLessThanOrEqual(seats);
      expect([seats, seatsFree]).toEqual([model.seats.get(id), seats - seated]);
    }
    const holders = stored
      .filter(({ status }: any) => status === 'pending' || status === 'confirmed')
      .map(({ eventId, guestId }: any) => `${eventId} ${guestId}`);
    expect(holders, 'at most one active reservation for a guest and event').toEqual([...new Set(holders)]);
    expect(stored).toMatchObject(
      model.parties.map(({ id, size, status, table }) => ({ id, partySize: size, status, tableId: table })),
    );
  }

  async function checkNotices() {
    const told = async (person: Person) =>
      (await noticesOf(person))
        .filter(({ weddingId }: any) => weddingId === wedding.id)
        .map(({ kind, reservationId }: any) => `${kind} ${reservationId}`)
        .reverse();
    expect(await Promise.all([manager, ...guests].map(told)), 'one notice for each change').toEqual([
      model.toldManager,
      ...model.toldGuests,
    ]);
  }

  return { actions, checkSeating, checkNotices };
}
export type ActionName = keyof Awaited<ReturnType<typeof startGame>>['actions'];
