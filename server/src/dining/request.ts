import { takesRequests, type NewReservation } from '@wedding/contract';
import { readEvent } from '../events/queries';
import type { Database, Queries } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { newId } from '../platform/stamps';
import { changeWedding } from '../weddings/lock';
import { recordStep } from './history';
import { replay, type WriteKey } from './idempotency';
import { findTable, isActiveRow, nestGuest, readReservation, selectWithGuests } from './queries';
import { tellOfStep } from './telling';

/** A reservation can outlive its event, and a retry must still find it. */
async function weddingOf(db: Queries, eventId: string, guestId: string) {
  const row = await db
    .selectFrom('events')
    .select('weddingId')
    .where('id', '=', eventId)
    .unionAll(
      db
        .selectFrom('reservations')
        .select('weddingId')
        .where('guestId', '=', guestId)
        .where('eventId', '=', eventId),
    )
    .executeTakeFirst();
  return found(row).weddingId;
}

export async function requestTable(
  database: Database,
  userId: string,
  eventId: string,
  { partySize, preferredTableId, preferenceNote }: NewReservation,
  key?: WriteKey,
) {
  const weddingId = await weddingOf(database.read, eventId, userId);
  return changeWedding(database, { userId, weddingId }, 'member', async (change) => {
    const { db, at } = change;
    const repeated = await replay(change, key);
    if (repeated) return repeated;

    const event = await readEvent(db, weddingId, eventId);
    if (!takesRequests({ ...event, diningEnabled: event.diningEnabled === 1 }, Date.parse(at))) {
      throw new Refusal('dining_closed');
    }
    const held = await selectWithGuests(db)
      .where('r.eventId', '=', eventId)
      .where('r.guestId', '=', userId)
      .where(isActiveRow)
      .executeTakeFirst();
    if (held) throw new Refusal('already_requested', { reservation: nestGuest(held) });
    if (preferredTableId && !(await findTable(db, { eventId, tableId: preferredTableId })))
      throw new Refusal('wrong_table');

    const id = newId();
    await db
      .insertInto('reservations')
      .values({
        id,
        weddingId,
        eventId,
        eventName: event.name,
        guestId: userId,
        partySize,
        preferredTableId: preferredTableId ?? null,
        preferenceNote: preferenceNote ?? '',
        status: 'pending',
        rev: change.wedding.rev,
        createdAt: at,
        updatedAt: at,
      })
      .execute();

    const reservation = await readReservation(db, id);
    await recordStep(change, 'request', reservation, key);
    await tellOfStep(change, 'request', reservation);
    return reservation;
  });
}
