import { instantOfExif } from '../rules/pictures';
import type { PictureOrigin } from './picker';

/** Not expo-image-picker, which here drops a whole pick over one file that is no picture. */
function chooseFiles(origin: PictureOrigin, multiple: boolean) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png,image/heic,image/heif,.heic,.heif',
    hidden: true,
    multiple,
  });
  if (origin === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

/** Loading reads the header; nothing is decoded until it is drawn. */
async function countPixels(file: File) {
  const image = new Image();
  await new Promise((settle) => {
    image.onload = image.onerror = settle;
    image.src = URL.createObjectURL(file);
  });
  URL.revokeObjectURL(image.src);
  return image.naturalWidth * image.naturalHeight;
}

const tagBytes = 256 * 1024;

async function readTakenAt(file: File) {
  const { load } = await import('exifreader');
  const tags = load(await file.slice(0, tagBytes).arrayBuffer());
  return instantOfExif(tags.DateTimeOriginal?.description, tags.OffsetTimeOriginal?.description);
}

export async function pickPictures(origin: PictureOrigin, atMost: number) {
  const pick = [];
  // One at a time, so that a phone's browser never holds the whole pick in memory.
  for (const file of await chooseFiles(origin, atMost > 1)) {
    const takenAt = await readTakenAt(file).catch(() => undefined);
    pick.push({ name: file.name, file, pixels: await countPixels(file), takenAt });
  }
  return pick;
}
