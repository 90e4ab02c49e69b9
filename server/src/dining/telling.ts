import { fullName, tableName, type HistoryEntry } from '@wedding/contract';
import { storeNotices, type Draft } from '../notices/notices';
import { memberIds } from '../weddings/access';
import { announceChange, type WeddingChange } from '../weddings/lock';
import type { GuestReservation } from './queries';

type Action = HistoryEntry['action'] | 'unseat';

/** Notices show on lock screens and outlast a role, so they hold no number and no note. */
function wording(action: Action, reservation: GuestReservation): Pick<Draft, 'kind' | 'text'> {
  const { eventName, partySize, tableLabel, rejectReason, cancelCause } = reservation;
  const table = tableName(tableLabel ?? '');
  const guest = fullName(reservation.guest);
  switch (action) {
    case 'request':
      return { kind: 'requested', text: `${guest} asks for a table for ${partySize} at ${eventName}.` };
    case 'accept':
      return { kind: 'confirmed', text: `Your table for ${eventName} is confirmed: ${table}.` };
    case 'move':
      return { kind: 'moved', text: `Your table for ${eventName} has changed. You are now at ${table}.` };
    case 'unseat':
      return { kind: 'rejected', text: `You no longer have a table for ${eventName}. ${rejectReason}` };
    case 'reject':
      return {
        kind: 'rejected',
        text: `Your request for ${eventName} was rejected. ${rejectReason ?? ''}`.trim(),
      };
    case 'cancel': {
      const how = cancelCause === 'guest' ? 'cancelled' : 'is no longer in the wedding, which cancels';
      return { kind: 'cancelled', text: `${guest} ${how} a party of ${partySize} at ${eventName}.` };
    }
  }
}

/** A manager's step is told to the guest, and a guest's step to the other managers. */
export async function tellOfStep(change: WeddingChange, action: Action, after: GuestReservation) {
  const byGuest = action === 'request' || action === 'cancel';
  const recipients = byGuest
    ? (await memberIds(change.db, change.wedding.id, 'managers')).filter((id) => id !== change.actorId)
    : [after.guestId];
  const notice = { ...wording(action, after), reservationId: after.id };
  await storeNotices(
    change,
    recipients.map((userId) => ({ userId, ...notice })),
  );
  announceChange(change, 'reservations', 'managers');
  if (byGuest) change.announce({ type: 'userChanged', userId: after.guestId, topic: 'reservations' });
}

/** Those seated were told the old label, which may now be another table's. */
export async function tellOfNewLabel(change: WeddingChange, tableId: string, label: string) {
  const seated = await change.db
    .selectFrom('reservations')
    .select(['id', 'guestId', 'eventName'])
    .where('tableId', '=', tableId)
    .execute();
  const notices = seated.map(({ id, guestId, eventName }): Draft => ({
    userId: guestId,
    kind: 'moved',
    text: `Your table for ${eventName} is now called ${tableName(label)}.`,
    reservationId: id,
  }));
  await storeNotices(change, notices);
}
