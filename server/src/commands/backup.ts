import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { requireStoredData, sqliteFileIn } from '../platform/openDatabase';
import { explainFailure, OperatorError } from '../platform/operatorError';
import type { Settings } from '../platform/settings';

function snapshotSqlite(dataDir: string, into: string) {
  const file = new Sqlite(sqliteFileIn(dataDir), { readonly: true });
  try {
    // One read transaction, so the copy is of one moment and writers do not wait for it.
    file.prepare('vacuum into ?').run(sqliteFileIn(into));
  } finally {
    file.close();
  }
}

async function snapshotPostgres(databaseUrl: string, into: string) {
  // Through the environment, because every user of the machine can read a command line.
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const options = ['--format=custom', '--no-password', `--file=${join(into, 'wedding.pgdump')}`];
  await promisify(execFile)('pg_dump', [...options, url.href], { env });
}

/** Media files never change, so one that is already there is skipped. */
async function copyMedia(dataDir: string, into: string) {
  const media = join(dataDir, 'media');
  if (!existsSync(media)) return;
  for (const entry of await readdir(media, { recursive: true, withFileTypes: true })) {
    const source = join(entry.parentPath, entry.name);
    const target = join(into, relative(dataDir, source));
    if (!entry.isFile() || existsSync(target)) continue;
    await mkdir(dirname(target), { recursive: true });
    await copyFile(source, target).catch((error: NodeJS.ErrnoException) => {
      // The running server may have deleted it since the listing.
      if (error.code !== 'ENOENT') throw error;
    });
  }
}

async function writeBackup({ DATA_DIR, DATABASE_URL }: Settings, folder: string) {
  await mkdir(dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    // Before and after the snapshot: it names files that are deleted, and files that arrive, while we copy.
    await copyMedia(DATA_DIR, partial);
    await (DATABASE_URL ? snapshotPostgres(DATABASE_URL, partial) : snapshotSqlite(DATA_DIR, partial));
    await copyMedia(DATA_DIR, partial);
    await rename(partial, folder);
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}

/** Safe while the server runs. The folder appears only when the backup is whole. */
export async function backUp(settings: Settings, typedFolder: string) {
  requireStoredData(settings);
  const folder = resolve(typedFolder);
  if (existsSync(folder)) throw new OperatorError(`${folder} already exists, so name a new folder.`);
  await writeBackup(settings, folder).catch(explainFailure('The backup failed'));
  console.log(`The backup is in ${folder}`);
}
