import { randomInt } from 'node:crypto';
import { expect } from 'vitest';
import { dinner } from './dinner';

export { dinner };

export interface Answer {
  status: number;
  body: any;
}
export type Send = (
  method: string,
  path: string,
  body: unknown,
  headers: Record<string, string>,
) => Promise<Answer>;

export const password = 'correct horse 1';
export const freshPhone = () => `+9198${String(randomInt(100_000_000)).padStart(8, '0')}`;

export function clientOf(send: Send, token?: string) {
  const call =
    (method: string) =>
    (path: string, body?: unknown, headers: Record<string, string> = {}) =>
      send(method, path, body, { ...(token && { authorization: `Bearer ${token}` }), ...headers });
  return { get: call('GET'), post: call('POST'), patch: call('PATCH'), delete: call('DELETE') };
}

/** The body of an answer that has to succeed. */
export async function must(pending: Promise<Answer>) {
  const { status, body } = await pending;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

export async function signUp(send: Send, firstName = 'Gita', lastName = 'Rao') {
  const phone = freshPhone();
  const { token, user } = await must(
    clientOf(send).post('/auth/register', { phone, firstName, lastName, password }),
  );
  return { ...clientOf(send, token), id: user.id as string, phone, token: token as string };
}
export type Person = Awaited<ReturnType<typeof signUp>>;

/** A wedding with one manager and one dining event, and short ways to fill it. */
export async function openWedding(send: Send, timezone = 'Asia/Kolkata') {
  const manager = await signUp(send, 'Asha', 'Mehta');
  const wedding = await must(manager.post('/weddings', { title: 'Maya & Tom', timezone }));
  const path = `/weddings/${wedding.id}`;
  const event = await must(manager.post(`${path}/events`, dinner));
  const eventPath = `${path}/events/${event.id}`;

  async function addGuest(firstName?: string, lastName?: string) {
    const guest = await signUp(send, firstName, lastName);
    await must(guest.post('/weddings/join', { code: wedding.joinCode }));
    return guest;
  }
  async function addManager(firstName = 'Ben', lastName = 'Okafor') {
    const other = await addGuest(firstName, lastName);
    await must(manager.patch(`${path}/members/${other.id}`, { role: 'manager' }));
    return other;
  }
  const addTable = (label: string, seats: number) =>
    must(manager.post(`${eventPath}/tables`, { label, seats }));
  const ask = (guest: Person, partySize: number, more = {}) =>
    must(guest.post(`/events/${event.id}/reservations`, { partySize, ...more }));
  const accept = (reservation: { id: string }, table: { id: string }, by = manager) =>
    by.patch(`/reservations/${reservation.id}`, { action: 'accept', tableId: table.id });
  async function seat(partySize: number, table: { id: string }, guest?: Person) {
    guest ??= await addGuest();
    return { guest, reservation: await must(accept(await ask(guest, partySize), table)) };
  }
  const seatsFree = async (table: { id: string }) =>
    (await must(manager.get(`${eventPath}/tables`))).items.find(({ id }: any) => id === table.id).seatsFree;

  return {
    manager,
    wedding,
    path,
    event,
    eventPath,
    addGuest,
    addManager,
    addTable,
    ask,
    accept,
    seat,
    seatsFree,
  };
}

export const refusal = (status: number, code: string) => ({ status, body: { code } });
export const noticesOf = async (person: Person) => (await must(person.get('/notices'))).items;
