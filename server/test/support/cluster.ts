import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const debianRoot = '/usr/lib/postgresql';
const debianFolders = (existsSync(debianRoot) ? readdirSync(debianRoot) : [])
  .sort((a, b) => Number(b) - Number(a))
  .map((version) => join(debianRoot, version, 'bin'));

/** The folder of PostgreSQL's server programs, if it is installed. */
export const postgresPrograms = [...(process.env.PATH ?? '').split(delimiter), ...debianFolders].find(
  (folder) => existsSync(join(folder, 'initdb')),
);

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway PostgreSQL on loopback, with its default durability. */
export async function startCluster() {
  const programs = postgresPrograms;
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'wedding-postgres-'));
  const owner = unprivilegedOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', folder, ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=300`;
  const start = () => run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', options);
  const stop = (mode: 'fast' | 'immediate') => run('pg_ctl', 'stop', '--wait', '-m', mode);

  // Synchronous, so that it also runs when this process is told to exit.
  const remove = () => {
    process.off('exit', remove);
    spawnSync(join(programs, 'pg_ctl'), ['-D', folder, 'stop', '-m', 'immediate'], { cwd: folder, ...owner });
    rmSync(folder, { recursive: true, force: true });
  };
  process.once('exit', remove);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop, remove };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;

export async function runSql(url: string, text: string): Promise<unknown[]> {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** The address of a new, empty database in the cluster. */
export async function createDatabase(clusterUrl: string) {
  const name = `wedding_${randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `create database ${name}`);
  return new URL(`/${name}`, clusterUrl).href;
}
