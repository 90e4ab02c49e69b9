import type { Updateable } from 'kysely';
import type { Database, Queries } from '../../platform/database';
import type { Schema } from '../../platform/schema';
import { fromNow, now } from '../../platform/stamps';

/** A claim that is not renewed for this long belongs to a process that died. */
const claimMs = 10_000;

/** `attempts` tells this claim from a later one on the same photo. */
export type Claim = Pick<Schema['photos'], 'id' | 'weddingId' | 'uploaderId' | 'attempts'>;

/** Takes the photo that has waited longest. Of several processes, one alone gets it. */
export async function claimNextPhoto(database: Database): Promise<Claim | undefined> {
  const next = await database.read
    .selectFrom('photos')
    .select('id')
    .where('claimableAt', '<=', now())
    .orderBy('claimableAt')
    .limit(1)
    .executeTakeFirst();
  if (!next) return undefined;
  const claim = await database.write(({ db }) =>
    db
      .updateTable('photos')
      .set((eb) => ({
        matchState: 'processing',
        attempts: eb('attempts', '+', 1),
        claimableAt: fromNow(claimMs),
      }))
      .where('id', '=', next.id)
      .where('claimableAt', '<=', now())
      .returning(['id', 'weddingId', 'uploaderId', 'attempts'])
      .executeTakeFirst(),
  );
  return claim ?? claimNextPhoto(database);
}

/** False, with nothing changed, if the photo is gone or another process has taken it over. */
export async function updateClaimed(
  db: Queries,
  { id, attempts }: Claim,
  changes: Updateable<Schema['photos']>,
) {
  const { numUpdatedRows } = await db
    .updateTable('photos')
    .set(changes)
    .where((eb) => eb.and({ id, attempts, matchState: 'processing' }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export const renewClaim = (db: Queries, claim: Claim) =>
  updateClaimed(db, claim, { claimableAt: fromNow(claimMs) });

export function keepingClaim<Result>(database: Database, claim: Claim, work: Promise<Result>) {
  // If a renewal fails, the worst is that another process does the work too.
  const renew = () => void database.write(({ db }) => renewClaim(db, claim)).catch(() => undefined);
  const timer = setInterval(renew, claimMs / 3);
  return work.finally(() => clearInterval(timer));
}
