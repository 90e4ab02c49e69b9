import type { HistoryEntry, Reservation } from '@wedding/contract';
import type { Database } from '../platform/database';
import { preparedRow } from '../platform/prepared';
import { Refusal } from '../platform/refusal';
import { toWallClock } from '../platform/wallClock';
import { checkAccess, readWedding } from '../weddings/access';
import type { WeddingChange } from '../weddings/lock';
import type { WriteKey } from './idempotency';
import { nameOf, readReservation } from './queries';

/** The row for a step that has just left the reservation as `after`. */
export const historyRow = (
  change: WeddingChange,
  action: HistoryEntry['action'],
  after: Pick<Reservation, 'id' | 'tableId' | 'tableLabel' | 'rejectReason'>,
) => ({
  reservationId: after.id,
  rev: change.wedding.rev,
  action,
  actorId: change.actorId,
  at: change.at,
  tableId: after.tableId,
  tableLabel: after.tableLabel,
  reason: after.rejectReason,
});

const insertStep = preparedRow((db, step: ReturnType<typeof historyRow> & Partial<WriteKey>) =>
  db
    .insertInto('reservationHistory')
    .values(step)
    .onConflict((conflict) => conflict.columns(['actorId', 'idempotencyKey']).doNothing())
    .returning('rev'),
);

export async function recordStep(
  change: WeddingChange,
  action: HistoryEntry['action'],
  after: Reservation,
  key?: WriteKey,
) {
  const inserted = await insertStep(change.db, { ...historyRow(change, action, after), ...key });
  // The lock covers one wedding; the same key can still be in flight in another.
  if (!inserted) throw new Refusal('key_reused');
}

export async function readHistory({ read }: Database, userId: string, id: string): Promise<HistoryEntry[]> {
  const { weddingId, guestId } = await readReservation(read, id);
  await checkAccess(read, { userId, weddingId }, guestId === userId ? 'member' : 'manager');
  const { timezone } = await readWedding(read, weddingId);
  const steps = await read
    .selectFrom('reservationHistory as h')
    .leftJoin('users as actor', 'actor.id', 'h.actorId')
    .select(['action', 'actorId', 'at', 'tableId', 'tableLabel', 'reason', nameOf('actor').as('actorName')])
    .where('reservationId', '=', id)
    .orderBy('h.rev')
    .execute();
  return steps.map((step) => ({ ...step, localAt: toWallClock(step.at, timezone) }));
}
