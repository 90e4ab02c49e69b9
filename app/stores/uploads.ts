import { limits, type Photo } from '@wedding/contract';
import { create } from 'zustand';
import { pickPictures, type PictureOrigin } from '../device/picker';
import { toast } from '../device/toast';
import { clearUploadFiles } from '../device/uploadFiles';
import { t } from '../i18n';
import { useConnection } from './connection';
import { showUploaded } from './photos';
import { UploadQueue, type Upload } from './uploadQueue';

interface Uploads {
  uploads: Upload[];
  /** The photos that arrived since the app was opened, whose uploader is still waiting to hear of them. */
  arrived: Record<string, true | undefined>;
}

const nothing: Uploads = { uploads: [], arrived: {} };
export const useUploads = create(() => nothing);

let queue: UploadQueue | undefined;
useConnection.subscribe(() => queue?.work());

function onUploaded(photo: Photo) {
  useUploads.setState(({ arrived }) => ({ arrived: { ...arrived, [photo.id]: true } }));
  showUploaded(photo);
}

export async function openUploads(userId: string) {
  queue?.close();
  queue = new UploadQueue(userId, onUploaded);
  queue.state.subscribe(({ uploads }) => useUploads.setState({ uploads }));
  await queue.restore();
}

export async function discardUploads() {
  queue?.close();
  queue = undefined;
  useUploads.setState(nothing);
  await clearUploadFiles();
}

export async function pickUploads(weddingId: string, origin: PictureOrigin) {
  const atMost = limits.photosPerPick;
  const pick = await pickPictures(origin, atMost);
  if (pick === 'denied') return 'denied';
  if (pick.length > atMost) toast(t('uploads.tooMany', { count: atMost }));
  await queue?.add(weddingId, pick.slice(0, atMost));
  return pick.length > 0 ? 'added' : 'nothing';
}

export const retryUpload = async (id: string) => queue?.retry(id);
export const dismissUpload = async (id: string) => queue?.remove(id);
