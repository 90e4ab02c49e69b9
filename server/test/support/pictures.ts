import { randomInt } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp from 'sharp';

export function form(file: Uint8Array, fields: Record<string, string> = {}, name = 'photo.jpg') {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), name);
  for (const [field, value] of Object.entries(fields)) body.append(field, value);
  return body;
}

export const canvas = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 3, background } });

/** A small picture of nobody, whose bytes differ each time. */
export const blankPicture = () =>
  canvas(40, 30)
    .withExif({ IFD0: { ImageDescription: String(randomInt(2 ** 47)) } })
    .jpeg()
    .toBuffer();

/** One of the group pictures that face-api's package ships. */
export const sample = (number: number) =>
  readFileSync(createRequire(import.meta.url).resolve(`@vladmandic/face-api/demo/sample${number}.jpg`));

const closeUp = (number: number, left: number, top: number, side: number) =>
  sharp(sample(number)).extract({ left, top, width: side, height: side }).jpeg().toBuffer();

/** Model-labelled: the first is in samples 1 and 3, and the second in sample 6 alone. */
export const selfies = {
  inSamples1And3: () => closeUp(3, 970, 170, 360),
  inSample6: () => closeUp(6, 1480, 220, 380),
  tooFar: async () =>
    sharp(await closeUp(3, 970, 170, 360))
      .extend(400)
      .toBuffer(),
};

export const mediaFiles = ({ DATA_DIR = '' }: Record<string, string>) => readdirSync(join(DATA_DIR, 'media'));
