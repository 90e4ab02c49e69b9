import type { Photo, Role } from '@wedding/contract';
import type { Queries } from '../platform/database';
import type { Schema } from '../platform/schema';

export const toPhoto = (row: Schema['photos']): Photo => ({
  ...row,
  hidden: row.hidden === 1,
  mediaUrl: `/photos/${row.id}/picture`,
  thumbnailUrl: `/photos/${row.id}/thumbnail`,
});

/** A hidden photo exists for managers alone. */
export const selectVisiblePhotos = (db: Queries, weddingId: string, role: Role) =>
  db
    .selectFrom('photos')
    .selectAll()
    .where('weddingId', '=', weddingId)
    .$if(role !== 'manager', (query) => query.where('hidden', '=', 0));

export const findWeddingOfPhoto = (db: Queries, photoId: string) =>
  db.selectFrom('photos').select('weddingId').where('id', '=', photoId).executeTakeFirst();
