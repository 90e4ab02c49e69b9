// Runs when FACE_FIXTURES names a folder of NASA's crew portraits and photos, which are not in this repository.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/inProcess';
import { photosOf, rematched, saveSelfie, uploadAndMatch } from '../support/photos';
import { form } from '../support/pictures';
import { must, openWedding, refusal, signUp } from '../support/world';

const folder = process.env.FACE_FIXTURES;

describe.runIf(folder)('with the NASA pictures', () => {
  const server = serverForFile();
  const { send } = server;
  const read = (name: string) => readFileSync(join(folder!, name));

  test('six people are found where they are, and the seventh nowhere', async () => {
    const appearances = {
      coleman: ['photo-coleman.jpg'],
      ferguson: ['photo-ferguson.jpg'],
      frick: ['photo-frick.jpg', 'photo-frick.heic'],
      ham: ['photo-ham.jpg'],
      altman: ['group-7.jpg'],
      burbank: ['group-7.jpg'],
      wilson: [],
    };
    const ofNoneOfThem = ['group-10.jpg', 'group-small-faces.jpg', 'two-faces.jpg', 'no-face.jpg'];
    const { manager, path, addGuest } = await openWedding(send);
    const fileOf = new Map<string, string>();
    for (const file of new Set([...Object.values(appearances).flat(), ...ofNoneOfThem])) {
      fileOf.set((await uploadAndMatch(manager, path, read(file))).id, file);
    }

    for (const [name, files] of Object.entries(appearances)) {
      const guest = await addGuest(name);
      await saveSelfie(guest, read(`selfie-${name}.jpg`));
      await rematched(server.database);
      expect((await photosOf(guest, path)).map((id) => fileOf.get(id)).reverse(), name).toEqual(files);
    }
  });

  test.each([
    ['two-faces.jpg', refusal(422, 'not_one_face')],
    ['no-face.jpg', refusal(422, 'not_one_face')],
    ['selfie-face-too-small.jpg', refusal(422, 'too_far')],
    ['selfie-ferguson-rgba.png', { status: 200 }],
  ])('%s as a selfie', async (file, answer) => {
    expect(await (await signUp(send)).post('/me/selfie', form(read(file)))).toMatchObject(answer);
  });

  // The wedding is in London, so a time without an offset is read as 19:30 there.
  test.each([
    ['exif-orientation-3.jpg', 'coleman', [1024, 700], '2024-12-14T19:30:00.000Z'],
    ['exif-orientation-6.jpg', 'coleman', [1024, 700], '2024-12-14T14:00:00.000Z'],
    ['exif-orientation-8.jpg', 'coleman', [1024, 700], '2024-12-14T19:30:00.000Z'],
    ['photo-frick.heic', 'frick', [1280, 871], '2024-12-14T14:00:00.000Z'],
  ])('%s is upright, dated and stripped of its tags', async (file, name, [width, height], takenAt) => {
    const { manager, path } = await openWedding(send, 'Europe/London');
    await saveSelfie(manager, read(`selfie-${name}.jpg`));
    const photo = await uploadAndMatch(manager, path, read(file));
    expect(photo).toMatchObject({ width, height, takenAt });
    expect(await photosOf(manager, path)).toEqual([photo.id]);
    const { format, exif } = await sharp(await must(manager.get(photo.mediaUrl))).metadata();
    expect([format, exif]).toEqual(['jpeg', undefined]);
  });
});
