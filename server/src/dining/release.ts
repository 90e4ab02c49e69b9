import { storeNotices, type Draft } from '../notices/notices';
import { memberIds } from '../weddings/access';
import { type WeddingChange } from '../weddings/lock';
import { applyCommand } from './decide';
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

/** Before an event goes: pending requests are removed, seated parties cancelled, and each member told once. */
export async function releaseEvent(change: WeddingChange, event: { id: string; name: string }) {
  const { db } = change;
  const active = await selectReservations(db).where('r.eventId', '=', event.id).where(isActiveRow).execute();
  const byGuest = new Map(active.map((reservation) => [reservation.guestId, reservation]));

  for (const reservation of active.filter(({ status }) => status === 'confirmed')) {
    await applyCommand(change, reservation, cancel, { cancelCause: 'event_deleted' });
  }
  // Only the pending ones are still active.
  await db.deleteFrom('reservations').where('eventId', '=', event.id).where(isActiveRow).execute();
  await resetRequestLists(change);

  const others = (await memberIds(db, change.wedding.id, 'members')).filter((id) => id !== change.actorId);
  const notices = others.map((userId): Draft => {
    const held = byGuest.get(userId);
    const seated = held?.status === 'confirmed';
    const consequence = held ? ` Your ${seated ? 'table' : 'request'} is cancelled.` : '';
    const text = `${event.name} was removed from the schedule.${consequence}`;
    return { userId, kind: 'event_deleted', text, reservationId: seated ? held.id : null };
  });
  await storeNotices(change, notices);
}
