import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { limits } from '@wedding/contract';
import sharp from 'sharp';
import { installedBrowser } from '../scripts/browser';
import { upload as uploadThroughApi } from '../server/test/support/photos';
import { canvas } from '../server/test/support/pictures';
import { freshPhone, must, type Person } from '../server/test/support/world';
import { assorted, groupPhoto, named, selfies } from './photos/pictures';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';
import { button, dialog, enter, fillRegistration, tab, text } from './support/steps';

// Chromium reads this file each time that its fake camera starts.
const cameraFeed = join(tmpdir(), `wedding-camera-${process.pid}.mjpeg`);
test.use({
  launchOptions: {
    executablePath: installedBrowser,
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${cameraFeed}`,
      '--host-resolver-rules=MAP venue.test 127.0.0.1',
    ],
  },
});
test.afterAll(() => rmSync(cameraFeed, { force: true }));

const withCamera = { permissions: ['camera'] };
const justYourFace = 'Take a selfie with just your face visible.';
type PickedFile = ReturnType<typeof named>;

const tiles = (page: Page) => button(page, /^Photo \d/);
const photosOf = async (person: Person, path: string) => (await must(person.get(`${path}/photos`))).items;

function requestsOf(page: Page) {
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  return (part: RegExp) => addresses.filter((address) => part.test(address));
}

async function register(page: Page) {
  await fillRegistration(page, freshPhone());
  await button(page, 'Next').click();
  await expect(button(page, 'Skip')).toBeVisible();
  return page;
}

async function photograph(page: Page, scene: Buffer) {
  writeFileSync(cameraFeed, scene);
  await button(page, /^(Open camera|Retake)$/).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await button(page, 'Take selfie').click();
}

async function chooseFromGallery(page: Page, files: PickedFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (await chooser).setFiles(files);
}

async function upload(page: Page, files: PickedFile[]) {
  await button(page, 'Upload').click();
  await chooseFromGallery(page, files);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addSelfieFromPhotos(page: Page, scene: Buffer) {
  await tab(page, 'Photos of me').click();
  await button(page, 'Add a selfie').click();
  await photograph(page, scene);
  await button(page, 'Use this selfie').click();
  await expect(button(page, 'Upload')).toBeVisible({ timeout: 60_000 });
}

async function openPhotos(page: Page, person: Person) {
  await enter(page, person, 'Photos');
  await expect(button(page, 'Upload')).toBeVisible();
  return page;
}

test('check 1: registering with a one-face selfie lands on an empty Weddings', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone(withCamera);
  const requests = requestsOf(page);
  await register(page);
  expect(requests(/face-api|tiny_face|PhotoViewer/)).toEqual([]);

  await photograph(page, selfies.inGroupPhoto);
  await button(page, 'Use this selfie').click();
  await expect(text(page, 'No weddings yet.')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Profile').click();
  await expect(page.getByRole('img', { name: 'Your selfie' })).toHaveJSProperty('naturalWidth', 640);

  expect(requests(/tiny_face_detector_model\.[0-9a-f]{32}\.bin$/)).toHaveLength(1);
  expect(requests(/^http/).filter((address) => !address.startsWith(server.origin))).toEqual([]);
});

test('check 2: a selfie with two faces is refused on the device, and not saved', async ({ newPhone }) => {
  const page = await register(await newPhone(withCamera));
  const requests = requestsOf(page);
  await photograph(page, selfies.twoFaces);
  await expect(text(page, justYourFace)).toBeVisible();
  await expect(text(page, 'Move closer.')).toBeHidden();
  await expect(button(page, 'Use this selfie')).toBeHidden();

  await photograph(page, selfies.farAway);
  await expect(text(page, 'Move closer.')).toBeVisible();
  await button(page, 'Skip').click();
  await button(page, 'Profile').click();
  await expect(button(page, 'Add a selfie')).toBeVisible();
  expect(requests(/me\/selfie/)).toEqual([]);
});

test('check 11: a photo reaches the guest who is in it, and no other', async ({ newPhone, world }) => {
  const shown = await openPhotos(await newPhone(withCamera), await world.addGuest());
  await addSelfieFromPhotos(shown, selfies.inGroupPhoto);
  await expect(text(shown, 'No photos of you yet.')).toBeVisible();
  const absent = await world.addGuest();
  const stranger = await openPhotos(await newPhone(withCamera), absent);
  await addSelfieFromPhotos(stranger, selfies.stranger);

  const uploader = await openPhotos(await newPhone(), world.manager);
  await upload(uploader, [named('group.jpg', groupPhoto)]);
  await expect(button(uploader, 'Photo 1, Matching done')).toBeVisible({ timeout: 60_000 });
  await expect(tiles(shown)).toHaveCount(1);
  expect((await must(absent.get(`${world.path}/photos?mine=true`))).items).toEqual([]);
  await expect(text(stranger, 'No photos of you yet.')).toBeVisible();
  for (const page of [shown, stranger]) {
    await tab(page, 'All photos').click();
    await expect(tiles(page).locator('img')).toHaveJSProperty('naturalWidth', 400);
  }

  await tab(shown, 'Profile').click();
  await button(shown, 'Delete selfie').click();
  await button(dialog(shown), 'Delete').click();
  await tab(shown, 'Photos').click();
  await tab(shown, 'Photos of me').click();
  await expect(button(shown, 'Add a selfie')).toBeVisible();
});

test('a denied camera offers the gallery, and without a detector the server refuses', async ({
  newPhone,
}) => {
  const page = await register(await newPhone({ permissions: [] }));
  await page.route('**/face-api-*.js', (route) => route.abort());
  await button(page, 'Open camera').click();
  await expect(page.getByText('The app has no access to the camera.')).toBeVisible();
  await expect(page.getByText('open this site’s settings')).toBeVisible();

  await chooseFromGallery(page, [named('us.jpg', selfies.twoFaces)]);
  await button(page, 'Use this selfie').click();
  await expect(text(page, justYourFace)).toBeVisible({ timeout: 60_000 });
});

test('over plain HTTP the selfie comes from the gallery', async ({ newPhone, server }) => {
  const page = await register(await newPhone({ baseURL: server.origin.replace('127.0.0.1', 'venue.test') }));
  await expect(page.getByText('only over a secure connection')).toBeVisible();
  await expect(button(page, 'Open camera')).toBeHidden();
  await chooseFromGallery(page, [named('me.jpg', selfies.stranger)]);
  await button(page, 'Use this selfie').click();
  await expect(text(page, 'No weddings yet.')).toBeVisible({ timeout: 60_000 });
});

test('each bad file is named with its cause, and the good ones are converted and sent', async ({
  newPhone,
  world,
}) => {
  const page = await openPhotos(await newPhone(), world.manager);
  const sideways = canvas(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD2: { DateTimeOriginal: '2030:12:14 19:30:00', OffsetTimeOriginal: '+05:30' } });
  await upload(page, [
    named('empty.jpg', Buffer.alloc(0)),
    named('été "1" 💍.txt', await sideways.jpeg().toBuffer(), 'text/plain'),
    named('menu.pdf', Buffer.from('%PDF-1.7'), 'application/pdf'),
    named('heavy.jpg', Buffer.concat([groupPhoto, Buffer.alloc(15 * 2 ** 20)])),
    named('broken.jpg', groupPhoto.subarray(0, 100)),
    named('clear.png', await canvas(300, 200).ensureAlpha(0).png().toBuffer(), 'image/png'),
  ]);
  for (const message of [
    /^empty\.jpg was not uploaded.*empty/,
    /^menu\.pdf was not uploaded.*JPEG, PNG/,
    /^heavy\.jpg was not uploaded.*15 MB/,
    /^broken\.jpg was not uploaded.*damaged/,
  ]) {
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(tiles(page)).toHaveCount(2);
  expect(await photosOf(world.manager, world.path)).toMatchObject([
    { width: 300, height: 200, takenAt: null },
    { width: 1536, height: 2048, takenAt: '2030-12-14T14:00:00.000Z' },
  ]);

  await tiles(page).first().click();
  const download = page.waitForEvent('download');
  await button(page, 'Save').click();
  const { channels } = await sharp(readFileSync(await (await download).path())).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test('the queue survives a lost answer, going offline and a reload, but not signing out', async ({
  newPhone,
  world,
}) => {
  const guest = await world.addGuest();
  const page = await openPhotos(await newPhone(), guest);
  const [last, ...files] = await assorted(4);
  const uploads = (url: URL) => url.pathname.endsWith(`${world.path}/photos`);
  const waiting = page.getByRole('img', { name: /^\d\.jpg, / });

  // The server stores the first photo, and the app never hears of it.
  let stored = false;
  await page.route(uploads, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    if (!stored) await route.fetch();
    stored = true;
    return route.abort();
  });
  await upload(page, files);
  await expect(tiles(page)).toHaveCount(1);
  await page.context().setOffline(true);
  await expect(button(page, 'Upload')).toBeDisabled();
  await expect(waiting).toHaveCount(3);

  await page.context().setOffline(false);
  await page.reload();
  await expect(waiting).toHaveCount(3);
  await page.unroute(uploads);
  await expect(waiting).toHaveCount(0);
  await expect(tiles(page)).toHaveCount(3);

  await page.route(uploads, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await upload(page, [last!]);
  await expect(waiting).toHaveCount(1);
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Photos that have not been uploaded yet are discarded.',
  );
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Register')).toBeVisible();
  await openPhotos(page, guest);
  await expect(tiles(page)).toHaveCount(3);
  await expect(waiting).toHaveCount(0);
  expect(await photosOf(guest, world.path)).toHaveLength(3);
});

test('a pick stops at 30 photos, which stay under the rate limit', async ({ newPhone, world }) => {
  const page = await openPhotos(await newPhone(), world.manager);
  const refused: string[] = [];
  page.on('response', (response) => response.status() === 429 && refused.push(response.url()));
  await upload(page, await assorted(31));
  await expect(page.getByRole('img', { name: /\.jpg, / })).toHaveCount(0, { timeout: 90_000 });
  expect(await photosOf(world.manager, world.path)).toHaveLength(30);
  expect(refused).toEqual([]);
});

test('scrolling reaches past the first page, and leaving lets go of the pictures', async ({
  newPhone,
  world,
}) => {
  const count = limits.photosPerPage + 3;
  for (const { buffer } of await assorted(count)) await uploadThroughApi(world.manager, world.path, buffer);
  const page = await openPhotos(await newPhone(), world.manager);
  const firstBlob = await tiles(page).first().locator('img').getAttribute('src');
  const isHeld = () =>
    page.evaluate(
      (address) =>
        fetch(address!).then(
          () => true,
          () => false,
        ),
      firstBlob,
    );
  expect(await isHeld()).toBe(true);

  await expect(async () => {
    await page.getByTestId('photo-grid').evaluate((grid) => (grid.scrollTop += 600));
    expect(await button(page, new RegExp(`^Photo ${count}`)).count()).toBe(1);
  }).toPass({ intervals: [200] });
  await tab(page, 'Photos of me').click();
  await expect.poll(isHeld).toBe(false);
});

test('a manager hides and unhides a photo, and its uploader deletes it', async ({ newPhone, world }) => {
  const guest = await openPhotos(await newPhone(), await world.addGuest());
  await upload(guest, await assorted(1));
  const manager = await enter(await newPhone(), world.manager, 'Manage');
  await button(manager, 'Photos').click();
  await tiles(manager).click();
  await expect(button(manager, 'Hide')).toBeVisible();
  await expect(button(manager, 'Delete')).toBeHidden();

  await button(manager, 'Hide').click();
  await expect(text(guest, 'No photos yet.')).toBeVisible();
  await button(manager, 'Back').click();
  await button(manager, /^Photo 1, Hidden/).click();
  await button(manager, 'Unhide').click();

  await tiles(guest).click();
  const picture = guest.getByRole('img', { name: 'A photo from the wedding' });
  const widthOf = async () => (await picture.boundingBox())?.width;
  await expect.poll(widthOf).toBe(390);
  await button(guest, 'Zoom in or out').click();
  await expect.poll(widthOf).toBe(3 * 390);
  await expect(button(guest, 'Hide')).toBeHidden();
  await button(guest, 'Delete').click();
  await button(dialog(guest), 'Delete').click();
  await expect(text(guest, 'No photos yet.')).toBeVisible();
  await expect(manager.getByText('This no longer exists')).toBeVisible();
});

test('the selfie and photo screens are accessible at 320 px', async ({ newPhone, world }) => {
  const phone = await newPhone({ ...withCamera, viewport: { width: 320, height: 640 } });
  const page = await openPhotos(phone, world.manager);
  await audit(page, 'All photos, empty');
  await button(page, 'Upload').click();
  await audit(page, 'Upload');
  await chooseFromGallery(page, [
    named('group.jpg', groupPhoto),
    named(`${'IMG_'.repeat(20)}.jpg`, Buffer.alloc(0)),
  ]);
  await expect(tiles(page)).toHaveCount(1);
  await audit(page, 'All photos');
  await tiles(page).click();
  await expect(button(page, 'Save')).toBeVisible();
  await audit(page, 'Photo');
  await button(page, 'Back').click();

  await tab(page, 'Photos of me').click();
  await audit(page, 'Photos of me, without a selfie');
  await button(page, 'Add a selfie').click();
  await expect(button(page, 'Open camera')).toBeVisible();
  await audit(page, 'Selfie');
  await photograph(page, selfies.farAway);
  await expect(text(page, 'Move closer.')).toBeVisible();
  await audit(page, 'Selfie, refused');
  await button(page, 'Retake').click();
  await expect(button(page, 'Take selfie')).toBeEnabled();
  await audit(page, 'Selfie, camera');
});
