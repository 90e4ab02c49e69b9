import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { selfieFault } from '@wedding/contract';
import { Refusal } from '../../platform/refusal';
import { decode, toJpeg, toThumbnail } from './convert';
import { cameraTime } from './exif';

async function loadFaceFinder() {
  const [{ loadModels }, { detectFaces }, { describeFace }] = await Promise.all([
    import('./models'),
    import('./detect'),
    import('./describe'),
  ]);
  return { models: await loadModels(), detectFaces, describeFace };
}
let faceFinder: ReturnType<typeof loadFaceFinder> | undefined;

/** A process that only converts never loads the models. */
async function findFaces(path: string) {
  const pixels = await decode(await readFile(path));
  const { models, detectFaces, describeFace } = await (faceFinder ??= loadFaceFinder());
  const boxes = await detectFaces(models, pixels);
  return { pixels, faces: boxes.map((box) => ({ box, describe: () => describeFace(models, pixels, box) })) };
}

/** What the server can ask of a worker. Each job takes the path of one file. */
export const jobs = {
  async convertPhoto(path: string) {
    const file = await readFile(path);
    const pixels = await decode(file);
    const [picture, thumbnail] = await Promise.all([toJpeg(pixels), toThumbnail(pixels)]);
    const digest = createHash('sha256').update(file).digest('base64url');
    return {
      picture,
      thumbnail,
      width: pixels.width,
      height: pixels.height,
      digest,
      cameraTime: cameraTime(file),
    };
  },

  async describeFaces(path: string) {
    const { pixels, faces } = await findFaces(path);
    const described = faces.map(({ box, describe }) => ({ box, descriptor: describe() }));
    return { width: pixels.width, height: pixels.height, faces: described };
  },

  async readSelfie(path: string) {
    const { pixels, faces } = await findFaces(path);
    const fault = selfieFault(
      faces.map(({ box }) => box),
      pixels,
    );
    const [face] = faces;
    if (fault || !face) throw new Refusal(fault ?? 'not_one_face');
    return { picture: await toJpeg(pixels), descriptor: face.describe() };
  },
};
