import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isActive, statuses, stillApplies, transitionOf, type ReservationCommand, type Status } from '../src';

const options = { seed: 2030, numRuns: 2000 };
const tableId = fc.constantFrom('a', 'b', 'c');

const command: fc.Arbitrary<ReservationCommand> = fc.oneof(
  fc.record({ action: fc.constant('accept'), tableId }),
  fc.record({ action: fc.constant('reject'), from: fc.constantFrom(undefined, 'pending', 'confirmed') }),
  fc
    .record({ action: fc.constant('move'), fromTableId: tableId, tableId })
    .filter((move) => move.fromTableId !== move.tableId),
  fc.record({ action: fc.constant('cancel') }),
);
const state = fc
  .tuple(fc.constantFrom(...statuses), tableId)
  .map(([status, table]) => ({ status, tableId: status === 'confirmed' ? table : null }));

const after = (step: ReservationCommand): { status: Status; tableId: string | null } => ({
  status: transitionOf(step).to,
  tableId: 'tableId' in step ? step.tableId : null,
});

test('exactly the rejected and the cancelled are final', () => {
  fc.assert(
    fc.property(state, command, (current, step) => {
      const final = current.status === 'rejected' || current.status === 'cancelled';
      expect(isActive(current.status)).toBe(!final);
      expect(stillApplies(final ? step : { action: 'cancel' }, current)).toBe(!final);
    }),
    options,
  );
});

test('no command applies twice, and none leads back to pending', () => {
  fc.assert(
    fc.property(command, (step) => !stillApplies(step, after(step)) && after(step).status !== 'pending'),
    options,
  );
});

test('of two decisions on one pending request, the second loses', () => {
  const decision = command.filter(
    (step) => transitionOf(step).by === 'manager' && stillApplies(step, { status: 'pending', tableId: null }),
  );
  fc.assert(
    fc.property(decision, decision, (first, second) => !stillApplies(second, after(first))),
    options,
  );
});

test('a move applies only where the party sits', () => {
  fc.assert(
    fc.property(state, tableId, (current, fromTableId) => {
      expect(stillApplies({ action: 'move', fromTableId }, current)).toBe(current.tableId === fromTableId);
    }),
    options,
  );
});

test('a party has a table exactly when it is confirmed, and only its guest cancels', () => {
  fc.assert(
    fc.property(command, (step) => {
      expect(after(step).status === 'confirmed').toBe(after(step).tableId !== null);
      expect(transitionOf(step).by === 'guest').toBe(after(step).status === 'cancelled');
    }),
    options,
  );
});
