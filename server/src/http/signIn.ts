import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { findSession } from '../accounts/sessions';
import type { Database } from '../platform/database';
import { Refusal } from '../platform/refusal';

/** Makes every route of `api` need a token, unless it says `open`. */
export async function requireSignIn(api: FastifyInstance, database: Database, callsPerMinute: number) {
  await api.register(rateLimit, { global: false });
  const countCall = api.createRateLimit({
    max: callsPerMinute,
    timeWindow: 60_000,
    // Never the address: a whole venue shares one.
    keyGenerator: (request) => request.userId,
  });

  api.decorateRequest('userId', '');
  api.decorateRequest('tokenHash', '');

  api.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.open) return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(database.read, token));
    if (!session) throw new Refusal('signed_out');
    request.userId = session.userId;
    request.tokenHash = session.tokenHash;

    const calls = await countCall(request);
    if (!calls.isAllowed && calls.isExceeded) {
      reply.header('retry-after', calls.ttlInSeconds);
      throw new Refusal('too_many_tries');
    }
  });
}
