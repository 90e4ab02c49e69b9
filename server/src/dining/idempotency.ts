import { createHash } from 'node:crypto';
import { preparedRow } from '../platform/prepared';
import { Refusal } from '../platform/refusal';
import type { WeddingChange } from '../weddings/lock';
import { readReservation } from './queries';

/** Stored on the write's history row, so the key and the write commit together or not at all. */
export interface WriteKey {
  idempotencyKey: string;
  fingerprint: string;
}

/** `write` is what the caller asked for, after validation has put its fields in a fixed order. */
export const writeKey = (idempotencyKey: string | undefined, ...write: unknown[]): WriteKey | undefined =>
  idempotencyKey === undefined
    ? undefined
    : { idempotencyKey, fingerprint: createHash('sha256').update(JSON.stringify(write)).digest('base64url') };

const findWrite = preparedRow(
  (db, { actorId, idempotencyKey }: { actorId: string; idempotencyKey: string }) =>
    db
      .selectFrom('reservationHistory')
      .select(['reservationId', 'fingerprint'])
      .where('actorId', '=', actorId)
      .where('idempotencyKey', '=', idempotencyKey),
);

/** If this write was already carried out, its reservation as it now stands. */
export async function replay({ db, actorId }: WeddingChange, key: WriteKey | undefined) {
  if (!key) return undefined;
  const earlier = await findWrite(db, { actorId, idempotencyKey: key.idempotencyKey });
  if (!earlier) return undefined;
  if (earlier.fingerprint !== key.fingerprint) throw new Refusal('key_reused');
  return readReservation(db, earlier.reservationId);
}
