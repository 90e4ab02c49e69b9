import { limits, pictureKind, storedSize } from '@wedding/contract';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../../platform/refusal';
import { fromPixels, toPixels, type Pixels } from './pixels';

const thumbnailSide = 400;

/** Before any decoder sees the file. */
function kindOf(file: Buffer) {
  if (file.length === 0) throw new Refusal('wrong_type', { message: 'This file is empty.' });
  const kind = pictureKind(file);
  if (!kind) throw new Refusal('wrong_type', { message: 'Only JPEG, PNG and HEIC pictures are accepted.' });
  return kind;
}

function refuseTooManyPixels({ width, height }: { width: number; height: number }) {
  if (width * height <= limits.photoPixels) return;
  const message = `A picture can have at most ${limits.photoPixels / 1e6} megapixels.`;
  throw new Refusal('too_large', { message });
}

/** sharp's own build has no HEVC decoder. This one turns the picture upright by itself. */
async function openHeic(file: Buffer) {
  const { all } = await import('heic-decode');
  const images = await all({ buffer: file });
  try {
    const [image] = images;
    if (!image) throw new Refusal('broken_picture');
    refuseTooManyPixels(image);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

// Phones write JPEGs that draw warnings and are whole all the same.
const openWithSharp = (file: Buffer) =>
  sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });

async function shrink(picture: Sharp) {
  const size = (await picture.metadata()).autoOrient;
  refuseTooManyPixels(size);
  return toPixels(picture.resize({ ...storedSize(size), fit: 'fill' }).flatten({ background: 'white' }));
}

/** The picture upright, in sRGB and at the size that is kept. Nothing but its pixels comes along. */
export async function decode(file: Buffer) {
  const kind = kindOf(file);
  try {
    return await shrink(kind === 'heic' ? await openHeic(file) : openWithSharp(file));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('broken_picture');
  }
}

export const toJpeg = (pixels: Pixels) => fromPixels(pixels).jpeg({ quality: 85 }).toBuffer();

export const toThumbnail = (pixels: Pixels) =>
  fromPixels(pixels)
    .resize(thumbnailSide, thumbnailSide, { withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
