import { z } from 'zod';
import { contact } from './accounts';
import { id, idOf, listOf, paragraph, wholeNumber } from './fields';
import { limits } from './limits';
import { statuses } from './transitions';

const status = z.enum(statuses, { error: `Status must be one of ${statuses.join(', ')}.` });
const tableId = idOf('Pick a table.');

export const newReservation = z.object({
  partySize: wholeNumber('Party size', limits.partySize),
  preferredTableId: tableId.nullish(),
  preferenceNote: paragraph('Note', limits.note).nullish(),
});
export type NewReservation = z.infer<typeof newReservation>;

export const rejection = z
  .object({
    action: z.literal('reject'),
    from: z.enum(['pending', 'confirmed'], { error: 'A reject acts on pending or confirmed.' }).optional(),
    reason: paragraph('Reason', limits.note).nullish(),
  })
  .refine(({ from, reason }) => from !== 'confirmed' || reason, {
    path: ['reason'],
    error: 'Give a reason: this party has already been told its table.',
  });

export const reservationCommand = z.discriminatedUnion(
  'action',
  [
    z.object({ action: z.literal('accept'), tableId }),
    rejection,
    z
      .object({ action: z.literal('move'), fromTableId: idOf('Name the table to move from.'), tableId })
      .refine((move) => move.fromTableId !== move.tableId, {
        path: ['tableId'],
        error: 'The party is already at this table.',
      }),
    z.object({ action: z.literal('cancel') }),
  ],
  { error: 'Action must be accept, reject, move or cancel.' },
);
export type ReservationCommand = z.infer<typeof reservationCommand>;

const cancelCause = z.enum(['guest', 'left_wedding', 'event_deleted']);
export type CancelCause = z.infer<typeof cancelCause>;

export const reservation = z.object({
  id: z.string(),
  weddingId: z.string(),
  eventId: z.string(),
  eventName: z.string(),
  guestId: z.string(),
  partySize: z.number(),
  preferredTableId: z.string().nullable(),
  preferenceNote: z.string(),
  status,
  tableId: z.string().nullable(),
  tableLabel: z.string().nullable(),
  rejectReason: z.string().nullable(),
  cancelCause: cancelCause.nullable(),
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  /** Grows with each change, so a client can tell the newer of two copies. */
  rev: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
  guest: contact.optional(),
});
export type Reservation = z.infer<typeof reservation>;

const revError = 'Since must be the rev of an earlier answer.';

export const requestFilter = z.object({
  eventId: id.optional(),
  status: status.optional(),
  since: z
    .string({ error: revError })
    .regex(/^\d{1,9}$/, revError)
    .transform(Number)
    .optional(),
});
export type RequestFilter = z.infer<typeof requestFilter>;

/** With `complete` false, `items` holds only what changed after the `since` that was asked for. */
export const requestList = listOf(reservation).extend({ rev: z.number(), complete: z.boolean() });
export type RequestList = z.infer<typeof requestList>;

export const historyEntry = z.object({
  action: z.enum(['request', 'accept', 'reject', 'move', 'cancel']),
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  at: z.string(),
  localAt: z.string(),
  tableId: z.string().nullable(),
  tableLabel: z.string().nullable(),
  reason: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntry>;
