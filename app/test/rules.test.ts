import fc from 'fast-check';
import { t } from '../i18n';
import { formatAge, formatDateTime } from '../i18n/times';
import { personMatcher } from '../rules/search';
import { rankTables, seatTables } from '../rules/seating';
import { extendOrder } from '../rules/steadyOrder';
import { mergeByRev } from '../stores/reservations';
import { confirmedAt, reservation, table } from './support/samples';

const seeded = { seed: 7 };

test.each([
  ['zoe', true],
  ['OBRIEN zoë', true],
  ["o'brien", true],
  ['lukasz', true],
  ['098123 45678', true],
  ['+91 (0)98123-456', true],
  ['५६७८', true],
  ['', true],
  ['zoe smith', false],
  ['99999', false],
])('searching for “%s” finds Zoë Łukasz O’Brien: %s', (query, found) => {
  expect(personMatcher(query)({ firstName: 'Zoë Łukasz', lastName: 'O’Brien', phone: '+919812345678' })).toBe(
    found,
  );
});

test('free seats follow the requests at hand', () => {
  expect(seatTables([table('1', 6)], [confirmedAt('1'), reservation({ id: 'waiting' })])).toMatchObject([
    { seatsFree: 2 },
  ]);
});

test('the picker offers every table once, the tightest fit first, and suggests only one that fits', () => {
  const seats = fc.integer({ min: 1, max: 12 });
  fc.assert(
    fc.property(fc.array(seats), seats, fc.nat(5), (sizes, partySize, wish) => {
      const tables = sizes.map((size, index) => table(String(index), size));
      const { orderedIds, suggestedId } = rankTables(
        reservation({ partySize, preferredTableId: `t${wish}` }),
        tables,
      );
      const offered = orderedIds.map((id) => tables.find((candidate) => candidate.id === id)!.seats);
      const fitting = sizes.filter((size) => size >= partySize);

      expect([...orderedIds].sort()).toEqual(tables.map(({ id }) => id).sort());
      expect(offered.slice(0, fitting.length).every((size) => size >= partySize)).toBe(true);
      if (fitting.length === 0) return expect(suggestedId).toBeUndefined();
      expect(offered[0]).toBe(Math.min(...fitting));
      expect(suggestedId).toBe(sizes[wish]! >= partySize ? `t${wish}` : orderedIds[0]);
    }),
    seeded,
  );
});

test('no row on screen ever moves, and every match is shown once', () => {
  const ids = fc.uniqueArray(fc.nat(20).map(String));
  fc.assert(
    fc.property(ids, ids, (shown, matching) => {
      const order = extendOrder(shown, matching);
      expect(order.slice(0, shown.length)).toEqual(shown);
      expect([...order].sort()).toEqual([...new Set([...shown, ...matching])].sort());
    }),
    seeded,
  );
});

test('the newest copy of a reservation wins, in whatever order they arrive', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50), { minLength: 1 }), (revs) => {
      const merged = revs.reduce((known: any[], rev) => mergeByRev(known, [reservation({ rev })]), []);
      expect(merged).toMatchObject([{ rev: Math.max(...revs) }]);
    }),
    seeded,
  );
});

test.each([
  ['2030-12-14T19:30', 'Sat 14 Dec, 7:30 PM'],
  ['2030-03-10T02:30', 'Sun 10 Mar, 2:30 AM'],
  ['2030-01-01T00:05', 'Tue 1 Jan, 12:05 AM'],
  ['2030-01-01T12:00', 'Tue 1 Jan, 12:00 PM'],
])('%s reads as %s', (wallClock, words) => expect(formatDateTime(wallClock)).toBe(words));

test('a name that looks like a placeholder stays a name', () => {
  expect(t('dashboard.result', { name: '%{outcome} $&', outcome: 'seated' })).toBe('%{outcome} $&: seated');
});

test.each([
  [-5, 'less than a minute'],
  [1, '1 minute'],
  [59, '59 minutes'],
  [60, '1 hour'],
  [72 * 60, '3 days'],
])('%i minutes of age read as %s', (minutes, words) => expect(formatAge(0, minutes * 60_000)).toBe(words));
