import websocket from '@fastify/websocket';
import { notice, pageOf, pageQuery } from '@wedding/contract';
import { ok, type Routes } from '../http/routing';
import { LiveHub } from './liveHub';
import { admitSocket } from './liveSocket';
import { listNotices } from './notices';

const sessionSweepMs = 5000;

export const noticeRoutes: Routes = async (api, { database }) => {
  await api.register(websocket, {
    options: { maxPayload: 1024 },
    // No closing handshake: a phone out of range would hold the shutdown up, and clients reconnect anyway.
    async preClose() {
      for (const socket of api.websocketServer.clients) socket.terminate();
    },
  });
  const hub = new LiveHub(database, api.log);
  // If the database is away, the next round does the work.
  const sweep = setInterval(() => hub.dropEndedSessions().catch(() => undefined), sessionSweepMs).unref();
  api.addHook('onClose', async () => clearInterval(sweep));

  api.get(
    '/notices',
    {
      schema: {
        summary: 'What the caller has been told, newest first',
        querystring: pageQuery,
        response: ok(pageOf(notice)),
      },
    },
    (request) => listNotices(database, request.userId, request.query.cursor),
  );

  // Open, because a browser cannot set a socket's headers: the token comes as the first message.
  api.get('/live', { websocket: true, config: { open: true } }, (socket) =>
    admitSocket(socket, database, hub),
  );
};
