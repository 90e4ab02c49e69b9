import { afterAll, beforeAll } from 'vitest';
import { buildApp } from '../../src/app';
import { openDatabase } from '../../src/platform/openDatabase';
import { readSettings } from '../../src/platform/settings';
import { freshStorage } from './storage';
import type { Send } from './world';

/** The real app on a fresh database, for the length of one test file. Requests are injected. */
export function serverForFile(environment: Record<string, string> = {}) {
  const server = {} as {
    app: Awaited<ReturnType<typeof buildApp>>;
    database: Awaited<ReturnType<typeof openDatabase>>;
    send: Send;
    /** The settings with which another process opens the same database. */
    storage: Record<string, string>;
  };

  server.send = async (method, url, payload, headers) => {
    const answer = await server.app.inject({ method: method as any, url, payload: payload as any, headers });
    const isJson = String(answer.headers['content-type']).includes('json');
    return { status: answer.statusCode, body: isJson ? answer.json() : answer.body };
  };

  beforeAll(async () => {
    server.storage = await freshStorage();
    const settings = readSettings({ ...server.storage, LOG_LEVEL: 'error', ...environment });
    server.database = await openDatabase(settings);
    server.app = await buildApp({ database: server.database, settings });
  });
  afterAll(async () => {
    await server.app.close();
    await server.database.close();
  });
  return server;
}
