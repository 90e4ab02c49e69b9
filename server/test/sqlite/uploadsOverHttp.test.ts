import { once } from 'node:events';
import { mkdtempSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { limits } from '@wedding/contract';
import { expect, inject, test } from 'vitest';
import { photoIds, upload } from '../support/photos';
import { form } from '../support/pictures';
import { processesForFile } from '../support/processes';
import { freshStorage } from '../support/storage';
import { openWedding, refusal } from '../support/world';

const start = processesForFile();

async function openServer() {
  const TMPDIR = mkdtempSync(join(inject('scratch'), 'uploads-'));
  const server = await start({ ...(await freshStorage()), TMPDIR });
  const world = await openWedding(server.send);

  /** With no stated length, as a stream is sent. */
  function beginUpload() {
    const headers = {
      authorization: `Bearer ${world.manager.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    };
    const sending = request(`${server.origin}${world.path}/photos`, { method: 'POST', headers });
    sending.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
    return sending;
  }
  return { ...world, server, beginUpload, waitingFiles: () => readdirSync(TMPDIR) };
}

test('an upload that is cut off leaves nothing behind', async () => {
  const { server, manager, path, beginUpload, waitingFiles } = await openServer();
  const sending = beginUpload().on('error', () => undefined);
  sending.write(Buffer.alloc(100_000));
  await expect.poll(waitingFiles).toHaveLength(1);
  sending.destroy();
  await expect.poll(waitingFiles).toEqual([]);

  const { id } = await upload(manager, path);
  expect([await photoIds(manager, path), waitingFiles()]).toEqual([[id], []]);
  expect(server.output()).not.toContain('request failed');
});

test('an oversized file is refused, whether or not its length is stated', async () => {
  const { manager, path, beginUpload, waitingFiles } = await openServer();
  const file = Buffer.alloc(limits.photoBytes * 2);
  expect(await manager.post(`${path}/photos`, form(file))).toMatchObject(refusal(413, 'too_large'));

  const sending = beginUpload().end(Buffer.concat([file, Buffer.from('\r\n--b--\r\n')]));
  const [answer] = await once(sending, 'response');
  expect([answer.statusCode, waitingFiles()]).toEqual([413, []]);
});
