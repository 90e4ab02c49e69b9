import { waitFor } from '@testing-library/react-native';
import { limits } from '@wedding/contract';
import { Directory, Paths } from 'expo-file-system';
import { Refused, Unanswered } from '../api/failure';
import * as photos from '../api/photos';
import { toast } from '../device/toast';
import { instantOfExif, problemWith } from '../rules/pictures';
import { useConnection } from '../stores/connection';
import { signOut } from '../stores/session';
import { discardUploads, openUploads, pickUploads, retryUpload, useUploads } from '../stores/uploads';
import { contentOf, jpegOf, otherFile, picture, willPick } from './support/gallery';
import { photo } from './support/samples';
import './support/signedIn';

jest.mock('../api/photos');
jest.mock('../device/toast');
jest.mock('../api/accounts', () => ({ signOut: async () => undefined }));
const uploadPhoto = jest.mocked(photos.uploadPhoto);

let received: string[];
const queue = () => useUploads.getState().uploads;
const folder = () => new Directory(Paths.document, 'uploads');
const allConverted = () => waitFor(() => expect(queue().every(({ converted }) => converted)).toBe(true));

async function upload(...assets: Parameters<typeof willPick>) {
  willPick(...assets);
  await pickUploads('w', 'gallery');
}

beforeEach(() => {
  received = [];
  uploadPhoto
    .mockReset()
    .mockImplementation(async (_weddingId, file) => photo(received.push(contentOf(file.uri))));
  return openUploads('me');
});
afterEach(discardUploads);

test('pictures go as JPEG of at most 2048 px, none enlarged, and leave nothing on the device', async () => {
  await upload(
    picture('wide.jpg'),
    picture('tall.png', 'png', 3000, 6000),
    picture('small.jpg', 'jpeg', 640, 480),
  );
  await waitFor(() => expect(folder().list()).toEqual([]));
  expect(received).toEqual([jpegOf(2048, 1536), jpegOf(1024, 2048), jpegOf(640, 480)]);
  expect(queue()).toEqual([]);
});

test('what the device cannot decode goes as it is, with the time it was taken', async () => {
  const exif = { DateTimeOriginal: '2030:12:14 19:30:00', OffsetTimeOriginal: '+05:30' };
  await upload({ ...picture('a.heic', 'heic'), exif });
  await waitFor(() => expect(received).toEqual([expect.stringContaining('ftypheic4000x3000')]));
  expect(uploadPhoto.mock.calls[0]?.[2].takenAt).toBe('2030-12-14T14:00:00.000Z');
});

test('each bad file is named with its cause, and the rest go on', async () => {
  uploadPhoto.mockRejectedValueOnce(new Refused(415, { code: 'wrong_type', message: 'Damaged.' }));
  await upload(
    otherFile('empty.jpg', ''),
    picture('renamed.jpg', 'gif'),
    picture('vast.png', 'png', 20_000, 20_000),
    picture('damaged.heic', 'heic'),
    picture('good.jpg'),
  );
  await waitFor(() => expect(queue()).toHaveLength(4));
  expect(queue().map(({ name, problem }) => [name, problem])).toEqual([
    ['empty.jpg', 'This file is empty.'],
    ['renamed.jpg', expect.stringMatching(/JPEG, PNG .* HEIC/)],
    ['vast.png', expect.stringContaining('120 megapixels')],
    ['damaged.heic', 'Damaged.'],
  ]);
  expect(received).toEqual([jpegOf(2048, 1536)]);
});

test('a file may weigh 15 MB and no more', () => {
  const file = { pixels: 1, start: Uint8Array.of(0xff, 0xd8, 0xff) };
  expect(problemWith({ ...file, bytes: limits.photoBytes })).toBeUndefined();
  expect(problemWith({ ...file, bytes: limits.photoBytes + 1 })).toContain('15 MB');
});

test.each([undefined, '', '0000:00:00 00:00:00'])('a camera’s time of %p is no time', (written) =>
  expect(instantOfExif(written)).toBeUndefined(),
);

test('a pick stops at 30', async () => {
  await upload(...Array.from({ length: 31 }, (_, index) => picture(`${index}.jpg`)));
  await waitFor(() => expect(queue()).toEqual([]));
  expect(received).toHaveLength(30);
  expect(toast).toHaveBeenCalledWith(expect.stringContaining('first 30'));
});

test('the queue waits out a lost connection and a restart, for its own user alone', async () => {
  useConnection.setState({ online: false });
  await upload(picture('first.jpg'), picture('second.jpg', 'jpeg', 800, 600));
  await allConverted();

  await openUploads('someone else');
  expect(queue()).toEqual([]);
  await openUploads('me');
  expect(queue().map(({ name }) => name)).toEqual(['first.jpg', 'second.jpg']);
  expect(uploadPhoto).not.toHaveBeenCalled();

  useConnection.setState({ online: true });
  await waitFor(() => expect(received).toEqual([jpegOf(2048, 1536), jpegOf(800, 600)]));
});

test('an unanswered upload is sent again, behind the others', async () => {
  uploadPhoto.mockRejectedValueOnce(new Unanswered('unreachable'));
  await upload(picture('first.jpg'), picture('second.jpg', 'jpeg', 800, 600));
  await waitFor(() => expect(received).toEqual([jpegOf(800, 600), jpegOf(2048, 1536)]));
});

test('a photo that the server failed on is kept, and can be sent again', async () => {
  uploadPhoto.mockRejectedValueOnce(new Refused(500, { code: 'internal', message: 'Something went wrong.' }));
  await upload(picture('only copy.jpg'));
  await waitFor(() => expect(queue()).toMatchObject([{ problem: 'Something went wrong.', canRetry: true }]));
  await retryUpload(queue()[0]!.id);
  await waitFor(() => expect(received).toEqual([jpegOf(2048, 1536)]));
});

test('signing out cancels the upload under way and clears the queue', async () => {
  uploadPhoto.mockReturnValue(new Promise(() => undefined));
  await upload(picture('first.jpg'), picture('second.jpg'));
  await allConverted();
  await waitFor(() => expect(uploadPhoto).toHaveBeenCalled());

  await signOut();
  expect(uploadPhoto.mock.calls[0]?.[2].controller?.signal.aborted).toBe(true);
  expect(folder().exists).toBe(false);
  await openUploads('me');
  expect(queue()).toEqual([]);
});
