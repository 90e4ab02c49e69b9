import { expect, test } from 'vitest';
import { serverForFile } from '../support/inProcess';
import { clientOf, must, openWedding, password } from '../support/world';

const { send } = serverForFile();

test('500 guests on one address can all register, sign in, join and poll', async () => {
  const { wedding } = await openWedding(send);
  const polls = await Promise.all(
    Array.from({ length: 500 }, async (_, index) => {
      const phone = `+447400${200_000 + index}`;
      await must(clientOf(send).post('/auth/register', { phone, password, firstName: 'A', lastName: 'B' }));
      const guest = clientOf(
        send,
        (await must(clientOf(send).post('/auth/login', { phone, password }))).token,
      );
      await must(guest.post('/weddings/join', { code: wedding.joinCode }));
      return Promise.all([1, 2, 3].map(async () => (await guest.get('/reservations/mine')).status));
    }),
  );
  expect(new Set(polls.flat())).toEqual(new Set([200]));
});
