import type { Page, Photo, Wedding } from '@wedding/contract';
import * as api from '../api/photos';
import { shareFile } from '../device/sharing';
import { t } from '../i18n';
import { setEntry } from './cache';
import { PhotoPager } from './photoPager';
import { outdate, readOf } from './reads';

/** Only the newest page is kept on the device. A manager's holds hidden photos, so it goes with the role. */
export const newestPhotosRead = ({ id, role }: Pick<Wedding, 'id' | 'role'>, mine: boolean) =>
  readOf<Page<Photo>>({
    key: `${id}/photos/${role}/${mine ? 'mine' : 'all'}`,
    topic: 'photos',
    weddingId: id,
    managersOnly: role === 'manager',
    fetch: () => api.fetchPhotos(id, mine),
  });

export const newPager = (weddingId: string, mine: boolean) =>
  new PhotoPager((cursor) => api.fetchPhotos(weddingId, mine, cursor));

const keyOf = (id: string) => `photo/${id}`;

export const photoRead = (weddingId: string, id: string) =>
  readOf<Photo>({ key: keyOf(id), topic: 'photos', weddingId, fetch: () => api.fetchPhoto(id) });

/** Lets the viewer open on what the grid already knows. */
export const rememberPhoto = (photo: Photo) =>
  setEntry(keyOf(photo.id), { data: photo, fetchedAt: Date.now(), weddingId: photo.weddingId });

export const forgetPhoto = (id: string) => setEntry(keyOf(id), undefined);

export function showUploaded(photo: Photo) {
  for (const role of ['guest', 'manager'] as const) {
    newestPhotosRead({ id: photo.weddingId, role }, false).edit((page) =>
      // The same picture sent twice comes back as the old photo, which has its place further down.
      photo.id > (page.items[0]?.id ?? '') ? { ...page, items: [photo, ...page.items] } : page,
    );
  }
  outdate('photos');
}

export async function setHidden({ id, weddingId }: Photo, hidden: boolean) {
  const saved = await api.setHidden(id, hidden);
  photoRead(weddingId, id).edit(() => saved);
}

export const deletePhoto = ({ id }: Photo) => api.deletePhoto(id);

export const savePhoto = async ({ id, mediaUrl }: Photo) =>
  shareFile({
    name: t('photos.fileName', { id }),
    mimeType: 'image/jpeg',
    bytes: await api.fetchPictureBytes(mediaUrl),
  });
