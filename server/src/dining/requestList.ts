import type { RequestFilter, RequestList } from '@wedding/contract';
import type { Database } from '../platform/database';
import { prepared } from '../platform/prepared';
import { checkAccess, readWedding, type Actor } from '../weddings/access';
import { announceChange, type WeddingChange } from '../weddings/lock';
import { nestGuest, selectReservations, selectWithGuests } from './queries';

/** The join leaves out weddings that the guest is no longer in. */
const ownReservations = prepared((db, { userId, weddingId }: { userId: string; weddingId?: string }) => {
  const all = selectReservations(db)
    .innerJoin('memberships as m', (join) =>
      join.onRef('m.userId', '=', 'r.guestId').onRef('m.weddingId', '=', 'r.weddingId'),
    )
    .where('r.guestId', '=', userId)
    .orderBy('r.id', 'desc');
  return weddingId ? all.where('r.weddingId', '=', weddingId) : all;
});

export async function listOwnReservations({ read }: Database, userId: string, weddingId?: string) {
  const items = await ownReservations(read, { userId, weddingId });
  if (weddingId && items.length === 0) await checkAccess(read, { userId, weddingId }, 'member');
  return items;
}

export async function listRequests(
  { read }: Database,
  actor: Actor,
  filter: RequestFilter,
): Promise<RequestList> {
  await checkAccess(read, actor, 'manager');
  // Read before the rows: a change that lands in between is then sent twice, never missed.
  const { rev, listResetRev } = await readWedding(read, actor.weddingId);
  const { eventId, status, since } = filter;
  // A list of one status has no way to show that a request has left it.
  const complete = since === undefined || status !== undefined || since < listResetRev || since > rev;

  let query = selectWithGuests(read).where('r.weddingId', '=', actor.weddingId);
  if (eventId) query = query.where('r.eventId', '=', eventId);
  if (status) query = query.where('r.status', '=', status);
  if (!complete) query = query.where('r.rev', '>', since);
  return { items: (await query.orderBy('r.id').execute()).map(nestGuest), rev, complete };
}

/** For what `since` cannot show: a removed request, or a new name or label inside one. */
export async function resetRequestLists(change: WeddingChange) {
  const { id, rev } = change.wedding;
  await change.db.updateTable('weddings').set({ listResetRev: rev }).where('id', '=', id).execute();
  announceChange(change, 'reservations', 'managers');
}

export async function renameEventInRequests(change: WeddingChange, eventId: string, eventName: string) {
  await change.db
    .updateTable('reservations')
    .set({ eventName })
    .where('weddingId', '=', change.wedding.id)
    .where('eventId', '=', eventId)
    .execute();
  await resetRequestLists(change);
}
