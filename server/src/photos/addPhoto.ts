import { DateTime } from 'luxon';
import { newId, now } from '../platform/stamps';
import { insertAll } from '../platform/database';
import type { Schema } from '../platform/schema';
import type { Actor } from '../weddings/access';
import { announceChange, changeWedding } from '../weddings/lock';
import type { Darkroom } from './darkroom';
import { discardMedia, keepMedia, stageMedia } from './looseMedia';
import { toPhoto } from './queries';

/** A camera that wrote no offset is taken to have been on the wedding's clock. */
const toInstant = (cameraTime: string | undefined, zone: string) =>
  cameraTime ? DateTime.fromISO(cameraTime, { zone }).toUTC().toISO() : null;

/** The same bytes from the same uploader make one photo, so an upload can be retried. */
export async function addPhoto(darkroom: Darkroom, actor: Actor, path: string, takenAt?: string) {
  const { database, media, converter } = darkroom;
  const { picture, thumbnail, width, height, digest, cameraTime } = await converter.run('convertPhoto', path);
  const stamps = { id: newId(), createdAt: now() };
  await stageMedia(database, media, stamps.id, { picture, thumbnail });

  return changeWedding(database, actor, 'member', async (change) => {
    const { db, wedding } = change;
    const source = { uploaderId: actor.userId, weddingId: wedding.id, digest };
    await keepMedia(db, stamps.id);
    const earlier = await db
      .selectFrom('photos')
      .selectAll()
      .where((eb) => eb.and(source))
      .executeTakeFirst();
    if (earlier) {
      await discardMedia(db, [stamps.id]);
      return { photo: toPhoto(earlier), isNew: false };
    }

    const row: Schema['photos'] = {
      ...stamps,
      ...source,
      width,
      height,
      takenAt: takenAt ?? toInstant(cameraTime, wedding.timezone),
      matchState: 'queued',
      attempts: 0,
      claimableAt: change.at,
      hidden: 0,
    };
    await insertAll(db, 'photos', [row]);
    announceChange(change, 'photos');
    return { photo: toPhoto(row), isNew: true };
  });
}
