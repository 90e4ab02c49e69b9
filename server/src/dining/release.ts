import { storeNotices, type Draft } from '../notices/notices';
import { insertAll } from '../platform/database';
import { memberIds } from '../weddings/access';
import type { WeddingChange } from '../weddings/lock';
import { applyCommand, outcomeOf } from './decide';
import { historyRow } from './history';
import { isActiveRow, selectReservations } from './queries';
import { resetRequestLists } from './requestList';
import { tellOfStep } from './telling';

const cancel = { action: 'cancel' } as const;

/** Cancels what a departing member holds in this wedding. */
export async function releaseSeatsOf(change: WeddingChange, userId: string) {
  const held = await selectReservations(change.db)
    .where('r.guestId', '=', userId)
    .where('r.weddingId', '=', change.wedding.id)
    .where(isActiveRow)
    .execute();
  for (const reservation of held) {
    const after = await applyCommand(change, reservation, cancel, { cancelCause: 'left_wedding' });
    await tellOfStep(change, 'cancel', after);
  }
}

/** All at once: there can be thousands, and the wedding stays locked meanwhile. */
async function cancelSeated(change: WeddingChange, eventId: string) {
  const cancelled = await change.db
    .updateTable('reservations')
    .set(outcomeOf(change, cancel, 'event_deleted'))
    .where('eventId', '=', eventId)
    .where(isActiveRow)
    .where('status', '=', 'confirmed')
    .returning(['id', 'guestId', 'tableId', 'rejectReason'])
    .execute();
  const steps = cancelled.map((after) => historyRow(change, 'cancel', { ...after, tableLabel: null }));
  await insertAll(change.db, 'reservationHistory', steps);
  return cancelled;
}

/** Before an event goes: pending requests are removed, seated parties cancelled, and each member told once. */
export async function releaseEvent(change: WeddingChange, event: { id: string; name: string }) {
  const { db } = change;
  const seated = new Map((await cancelSeated(change, event.id)).map(({ id, guestId }) => [guestId, id]));
  // Only the pending ones are still active.
  const removed = await db
    .deleteFrom('reservations')
    .where('eventId', '=', event.id)
    .where(isActiveRow)
    .returning('guestId')
    .execute();
  const waiting = new Set(removed.map(({ guestId }) => guestId));
  await resetRequestLists(change);

  const others = (await memberIds(db, change.wedding.id, 'members')).filter((id) => id !== change.actorId);
  const notices = others.map((userId): Draft => {
    const reservationId = seated.get(userId) ?? null;
    const lost = reservationId ? 'table' : waiting.has(userId) && 'request';
    const text = `${event.name} was removed from the schedule.${lost ? ` Your ${lost} is cancelled.` : ''}`;
    return { userId, kind: 'event_deleted', text, reservationId };
  });
  await storeNotices(change, notices);
}
