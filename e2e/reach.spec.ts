import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { installedBrowser, venueArgs } from '../scripts/browser';
import { freePort } from '../server/test/support/cluster';
import { must, openWedding } from '../server/test/support/world';
import { expect, startServer, test } from './support/fixtures';
import { button, enter, ownCard, tab, text } from './support/steps';

test.use({ launchOptions: { executablePath: installedBrowser, args: venueArgs } });

test('the first screen weighs at most 1.0 MB over plain HTTP, is cached for good, and contacts no other host', async ({
  newPhone,
  server,
}) => {
  const origin = server.origin.replace('127.0.0.1', 'venue.test');
  const page = await newPhone({ baseURL: origin });
  const requests: any[] = [];
  page.on('request', (request) => requests.push(request));
  await page.goto('/');
  await expect(button(page, 'Register')).toBeVisible();
  await page.evaluate(() => document.fonts.ready.then(() => undefined));
  expect(requests.filter((request) => request.url().endsWith('.woff2'))).toHaveLength(2);

  let bytes = 0;
  for (const request of requests) {
    expect(new URL(request.url()).origin).toBe(origin);
    const { responseBodySize, responseHeadersSize } = await request.sizes();
    bytes += responseBodySize + responseHeadersSize;
    if (/\.(js|woff2)$/.test(request.url()))
      expect((await request.response()).headers()['cache-control']).toContain('immutable');
  }
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(1_000_000);
});

test('with HOST=0.0.0.0 the network address is printed, and the app works over plain HTTP', async ({
  newPhone,
}) => {
  const server = await startServer({ HOST: '0.0.0.0' });
  try {
    for (const network of Object.values(networkInterfaces()).flat()) {
      if (network!.family !== 'IPv4' || network!.internal) continue;
      await expect
        .poll(server.output)
        .toContain(`can open ${server.origin.replace('127.0.0.1', network!.address)}/app/`);
    }
    const world = await openWedding(server.send);
    await world.addTable('1', 4);
    const page = await enter(
      await newPhone({ baseURL: server.origin.replace('127.0.0.1', 'venue.test') }),
      world.manager,
      'Manage',
    );
    expect(await page.evaluate(() => isSecureContext)).toBe(false);

    await button(page, 'Share').click();
    await expect(page.getByText('The invitation is copied.')).toBeVisible();
    await tab(page, 'Dining').click();
    await tab(page, 'My table').click();
    await button(page, 'New request').click();
    await button(page, 'Send request').click();
    await expect(ownCard(page)).toContainText('Pending');
  } finally {
    await server.discard();
  }
});

test('behind the documented nginx, TLS, the live connection and client addresses work', async ({
  newPhone,
}) => {
  test.skip(!process.env.CI && spawnSync('nginx', ['-v']).status !== 0, 'nginx is not installed.');
  const server = await startServer({ TRUST_PROXY: '127.0.0.1' });
  const [folder, port] = [server.dataDir, await freePort()];
  const certificate =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=venue.test -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', certificate.split(' '), { cwd: folder, stdio: 'ignore' });
  const site = readFileSync('docs/nginx.conf', 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll('/etc/ssl/wedding', folder)
    .replace('http://127.0.0.1:3000', server.origin);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${folder}/${kind};`,
  );
  const config = `daemon off; master_process off; pid nginx.pid; events {} http { access_log off; ${scratch.join(' ')}\n${site} }`;
  writeFileSync(join(folder, 'nginx.conf'), config);
  const nginx = spawn('nginx', ['-p', folder, '-e', 'stderr', '-c', 'nginx.conf'], { stdio: 'inherit' });

  try {
    const fromAnotherAddress = {
      host: '127.0.0.1',
      port,
      path: '/me',
      localAddress: '127.0.0.9',
      rejectUnauthorized: false,
    };
    await expect(async () => (await once(get(fromAnotherAddress), 'response'))[0].resume()).toPass();
    await expect.poll(server.output).toContain('"ip":"127.0.0.9"');

    const world = await openWedding(server.send);
    const guest = await world.addGuest();
    const request = await world.ask(guest, 2);
    const page = await newPhone({ baseURL: `https://venue.test:${port}`, ignoreHTTPSErrors: true });
    const ready = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
    await enter(page, guest, 'Events');
    await ready;
    await must(world.accept(request, await world.addTable('1', 4)));
    await expect(text(page, 'Your table for Reception is confirmed: Table 1.')).toBeVisible();
  } finally {
    nginx.kill();
    await server.discard();
  }
});
