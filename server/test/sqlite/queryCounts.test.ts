import { afterEach, expect, test, vi } from 'vitest';
import Sqlite from 'better-sqlite3';
import { serverForFile } from '../support/inProcess';
import { dinner, must, openWedding } from '../support/world';

const { send } = serverForFile();
const statement = Object.getPrototypeOf(new Sqlite(':memory:').prepare('select 1'));

afterEach(() => vi.restoreAllMocks());

test('no list makes a query per row', async () => {
  const world = await openWedding(send);
  const { manager, path, eventPath } = world;
  const lists = ['/weddings', '/notices', '/reservations/mine', `${eventPath}/seating.csv`];
  lists.push(...['events', 'members', 'menu', 'tables', 'reservations'].map((list) => `${path}/${list}`));

  async function growAndCount(label: string) {
    const event = await must(manager.post(`${path}/events`, dinner));
    await must(manager.post(`/events/${event.id}/reservations`, { partySize: 1 }));
    await must(manager.post('/weddings', { title: label, timezone: 'UTC' }));
    await must(
      manager.post(`${eventPath}/menu`, { course: 'main', name: label, vegetarian: true, allergens: [] }),
    );
    await world.seat(2, await world.addTable(label, 4));

    const counts = [];
    for (const list of lists) {
      const queries = vi.spyOn(statement, 'all').mockClear();
      await must(manager.get(list));
      counts.push(queries.mock.calls.length);
    }
    return counts;
  }

  const withFewRows = await growAndCount('A');
  expect(Math.min(...withFewRows)).toBeGreaterThan(1);
  expect(await growAndCount('B')).toEqual(withFewRows);
});
