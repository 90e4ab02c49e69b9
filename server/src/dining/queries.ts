import { activeStatuses, type Reservation } from '@wedding/contract';
import { sql } from 'kysely';
import type { Queries } from '../platform/database';
import { preparedRow } from '../platform/prepared';
import { found } from '../platform/refusal';

export const nameOf = (users: string) =>
  sql<string | null>`${sql.ref(`${users}.firstName`)} || ' ' || ${sql.ref(`${users}.lastName`)}`;

// Literals, not bound values: only then can SQLite use the partial index on active reservations.
export const isActiveRow = sql<boolean>`status in (${sql.join(activeStatuses.map((status) => sql.lit(status)))})`;

export const selectReservations = (db: Queries) =>
  db
    .selectFrom('reservations as r')
    .leftJoin('diningTables as t', 't.id', 'r.tableId')
    .leftJoin('users as decider', 'decider.id', 'r.decidedBy')
    .selectAll('r')
    .select(['t.label as tableLabel', nameOf('decider').as('decidedByName')]);

export const selectWithGuests = (db: Queries) =>
  selectReservations(db)
    .innerJoin('users as guest', 'guest.id', 'r.guestId')
    .select(['guest.firstName', 'guest.lastName', 'guest.phone']);

type Contact = NonNullable<Reservation['guest']>;
export type GuestReservation = Reservation & { guest: Contact };

export const nestGuest = ({
  firstName,
  lastName,
  phone,
  ...row
}: Reservation & Contact): GuestReservation => ({
  ...row,
  guest: { firstName, lastName, phone },
});

const reservationById = preparedRow((db, { id }: { id: string }) =>
  selectWithGuests(db).where('r.id', '=', id),
);

export const readReservation = async (db: Queries, id: string) =>
  nestGuest(found(await reservationById(db, { id })));

/** Free seats are always summed, never stored, so no path can forget to give them back. */
export const selectTables = (db: Queries) =>
  db
    .selectFrom('diningTables as t')
    .select(['t.id', 't.eventId', 't.label', 't.seats'])
    .select(
      sql<number>`t.seats - (select coalesce(sum("partySize"), 0) from reservations where "tableId" = t.id)`.as(
        'seatsFree',
      ),
    );

export const findTable = preparedRow((db, { eventId, tableId }: { eventId: string; tableId: string }) =>
  selectTables(db).where('t.id', '=', tableId).where('t.eventId', '=', eventId),
);
