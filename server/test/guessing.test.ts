import { afterEach, expect, test, vi } from 'vitest';
import { resetPassword } from '../src/accounts/resetPassword';
import { serverForFile } from './support/inProcess';
import { clientOf, must, openWedding, password, signUp } from './support/world';

const server = serverForFile();
const { send } = server;
const signIn = (phone: string, attempt: string) =>
  clientOf(send).post('/auth/login', { phone, password: attempt });
const statuses = async (count: number, call: () => Promise<{ status: number }>) =>
  (await Promise.all(Array.from({ length: count }, call))).map(({ status }) => status).sort();

afterEach(() => vi.useRealTimers());

test('guessing a password is cut off, also in a burst, and the owner waits a minute at most', async () => {
  const [owner, neighbour] = [await signUp(send), await signUp(send)];
  expect(await statuses(20, () => signIn(owner.phone, 'wrong 123'))).toEqual([
    ...Array(15).fill(401),
    ...Array(5).fill(429),
  ]);
  expect((await signIn(owner.phone, password)).status).toBe(429);
  expect((await owner.get('/me')).status).toBe(200);
  expect((await signIn(neighbour.phone, password)).status).toBe(200);

  vi.setSystemTime(Date.now() + 61_000);
  expect(await statuses(4, () => signIn(owner.phone, 'wrong 123'))).toEqual([401, 401, 401, 429]);
  vi.setSystemTime(Date.now() + 61_000);
  expect((await signIn(owner.phone, password)).status).toBe(200);
  expect(await statuses(5, () => signIn(owner.phone, 'wrong 123'))).toEqual(Array(5).fill(401));
});

test('guessing join codes is cut off, and joining one’s own wedding does not start the count afresh', async () => {
  const { manager, wedding, addGuest } = await openWedding(send);
  const join = (code: string) => manager.post('/weddings/join', { code });
  await statuses(10, () => join('000000'));
  await must(join(wedding.joinCode));
  expect(await statuses(6, () => join('000000'))).toEqual([404, 404, 404, 404, 404, 429]);
  expect((await join(wedding.joinCode)).status).toBe(429);
  await addGuest();
});

test('a replaced join code is dead', async () => {
  const { manager, wedding, path } = await openWedding(send);
  const { joinCode } = await must(manager.post(`${path}/join-code`));
  const newcomer = await signUp(send);
  expect((await newcomer.post('/weddings/join', { code: wedding.joinCode })).status).toBe(404);
  expect((await newcomer.post('/weddings/join', { code: joinCode })).status).toBe(200);
});

test('a reset gives a new password, ends the sessions and lifts the pause', async () => {
  const person = await signUp(send);
  await statuses(15, () => signIn(person.phone, 'wrong 123'));
  const reset = await resetPassword(server.database, ` 00${person.phone.slice(1)} `);
  expect((await person.get('/me')).status).toBe(401);
  expect((await signIn(person.phone, password)).status).toBe(401);
  expect((await signIn(person.phone, reset.password)).status).toBe(200);
});
