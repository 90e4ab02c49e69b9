import {
  fits,
  stillApplies,
  transitionName,
  transitionOf,
  type CancelCause,
  type Reservation,
  type ReservationCommand,
} from '@wedding/contract';
import type { Database } from '../platform/database';
import { prepared, preparedRow } from '../platform/prepared';
import { found, Refusal } from '../platform/refusal';
import { requireManager } from '../weddings/access';
import { changeWedding, type WeddingChange } from '../weddings/lock';
import { recordStep } from './history';
import { replay, type WriteKey } from './idempotency';
import { findTable, readReservation } from './queries';
import { tellOfStep } from './telling';

const tableOf = (command: ReservationCommand) => ('tableId' in command ? command.tableId : null);

/** The columns that a command writes. */
export const outcomeOf = (change: WeddingChange, command: ReservationCommand, cancelCause: CancelCause) => ({
  status: transitionOf(command).to,
  tableId: tableOf(command),
  rejectReason: (command.action === 'reject' && command.reason) || null,
  ...(command.action === 'cancel' ? { cancelCause } : { decidedBy: change.actorId }),
  rev: change.wedding.rev,
  updatedAt: change.at,
});

const storeOutcome = prepared((db, { id, ...outcome }: { id: string } & ReturnType<typeof outcomeOf>) =>
  db.updateTable('reservations').set(outcome).where('id', '=', id),
);

/** The only code that seats a party, so the two checks hold on every path. */
export async function applyCommand(
  change: WeddingChange,
  current: Reservation,
  command: ReservationCommand,
  { key, cancelCause = 'guest' }: { key?: WriteKey; cancelCause?: CancelCause },
) {
  const { db } = change;
  if (!stillApplies(command, current)) throw new Refusal('already_decided', { reservation: current });

  const tableId = tableOf(command);
  if (tableId) {
    const table = await findTable(db, { eventId: current.eventId, tableId });
    if (!table) throw new Refusal('wrong_table');
    if (!fits(current.partySize, table)) throw new Refusal('not_enough_seats');
  }

  await storeOutcome(db, { id: current.id, ...outcomeOf(change, command, cancelCause) });
  const after = await readReservation(db, current.id);
  await recordStep(change, command.action, after, key);
  return after;
}

const findOwners = preparedRow((db, { id }: { id: string }) =>
  db.selectFrom('reservations').select(['weddingId', 'guestId']).where('id', '=', id),
);

export async function decide(
  database: Database,
  userId: string,
  id: string,
  command: ReservationCommand,
  key?: WriteKey,
) {
  const { weddingId, guestId } = found(await findOwners(database.read, { id }));
  return changeWedding(database, { userId, weddingId }, 'member', async (change, role) => {
    if (transitionOf(command).by === 'manager') requireManager(role);
    else if (guestId !== userId)
      throw new Refusal('not_yours', { message: 'Only its guest can cancel a request.' });

    const repeated = await replay(change, key);
    if (repeated) return repeated;

    const after = await applyCommand(change, await readReservation(change.db, id), command, { key });
    await tellOfStep(change, transitionName(command), after);
    return after;
  });
}
