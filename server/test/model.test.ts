import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startGame, type ActionName } from './support/game';
import { serverForFile } from './support/inProcess';
import { signUp } from './support/world';

const { send } = serverForFile({ RATE_LIMIT: '1000000' });

const weights: Record<ActionName, number> = {
  ask: 12,
  accept: 12,
  move: 7,
  reject: 1,
  unseat: 2,
  cancel: 2,
  race: 2,
  retry: 3,
  resize: 3,
  replaceTable: 2,
  leaveAndReturn: 2,
  replaceEvent: 1,
};
const name = fc.oneof(
  ...Object.entries(weights).map(([action, weight]) => ({
    arbitrary: fc.constant(action as ActionName),
    weight,
  })),
);
const steps = fc.array(fc.tuple(name, fc.nat(59), fc.nat(59)), { maxLength: 80, size: 'max' });

test('random actions leave the server agreeing with a simple model', async () => {
  const [manager, ...guests] = await Promise.all([1, 2, 3, 4, 5].map(() => signUp(send)));
  const tally = new Set<string>();

  await fc.assert(
    fc.asyncProperty(steps, async (played) => {
      const game = await startGame(manager, guests, tally);
      for (const [action, first, second] of played) {
        await game.actions[action](first, second);
        await game.checkSeating();
      }
      await game.checkNotices();
    }),
    { seed: Number(process.env.SEED ?? 2030), numRuns: 30 },
  );

  // The games must have reached every outcome, or they prove less than they seem to.
  const outcomes = {
    ask: [201, 409],
    accept: [200, 409, 422],
    move: [200, 409, 422],
    reject: [200, 409],
    unseat: [200, 409],
    cancel: [200, 409],
    race: [0, 1],
    retry: [200, 201],
    resize: [200, 422],
    deleteTable: [204, 409],
    leave: [204],
    deleteEvent: [204],
  };
  expect(tally).toEqual(
    new Set(
      Object.entries(outcomes).flatMap(([action, all]) => all.map((outcome) => `${action} ${outcome}`)),
    ),
  );
});
