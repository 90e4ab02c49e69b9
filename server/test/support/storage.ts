import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { inject } from 'vitest';
import { createDatabase } from './cluster';

/** Settings that name a new, empty database of the kind that this project tests. */
export async function freshStorage(clusterUrl = inject('clusterUrl')): Promise<Record<string, string>> {
  const DATA_DIR = mkdtempSync(join(inject('scratch'), 'data-'));
  return clusterUrl ? { DATA_DIR, DATABASE_URL: await createDatabase(clusterUrl) } : { DATA_DIR };
}
