import {
  historyEntry,
  id,
  listOf,
  newReservation,
  requestFilter,
  requestList,
  reservation,
  reservationCommand,
} from '@wedding/contract';
import { z } from 'zod';
import { actorOf, byEvent, byId, created, ok, type Routes } from '../http/routing';
import { decide } from './decide';
import { readHistory } from './history';
import { writeKey } from './idempotency';
import { requestTable } from './request';
import { listOwnReservations, listRequests } from './requestList';
import { seatingCsv } from './seatingCsv';

const keyError = 'An Idempotency-Key has 1 to 255 characters.';
const headers = z.looseObject({
  'idempotency-key': z.string().min(1, keyError).max(255, keyError).optional(),
});

export const reservationRoutes: Routes = async (api, { database }) => {
  api.post(
    '/events/:id/reservations',
    {
      schema: {
        summary: 'Ask for a table',
        params: byId,
        headers,
        body: newReservation,
        response: created(reservation),
      },
    },
    async ({ userId, params, headers, body }, reply) => {
      const key = writeKey(headers['idempotency-key'], params.id, body);
      return reply.code(201).send(await requestTable(database, userId, params.id, body, key));
    },
  );

  api.patch(
    '/reservations/:id',
    {
      schema: {
        summary: 'Accept, reject or move (managers), or cancel (its guest)',
        params: byId,
        headers,
        body: reservationCommand,
        response: ok(reservation),
      },
    },
    ({ userId, params, headers, body }) =>
      decide(database, userId, params.id, body, writeKey(headers['idempotency-key'], params.id, body)),
  );

  api.get(
    '/reservations/mine',
    {
      schema: {
        summary: 'The caller’s reservations, newest first',
        querystring: z.object({ weddingId: id.optional() }),
        response: ok(listOf(reservation)),
      },
    },
    async ({ userId, query }) => ({ items: await listOwnReservations(database, userId, query.weddingId) }),
  );

  api.get(
    '/weddings/:id/reservations',
    {
      schema: {
        summary: 'A wedding’s requests, oldest first (managers)',
        params: byId,
        querystring: requestFilter,
        response: ok(requestList),
      },
    },
    (request) => listRequests(database, actorOf(request), request.query),
  );

  api.get(
    '/reservations/:id/history',
    { schema: { summary: 'Who did what, oldest first', params: byId, response: ok(listOf(historyEntry)) } },
    async ({ userId, params }) => ({ items: await readHistory(database, userId, params.id) }),
  );

  api.get(
    '/weddings/:id/events/:eventId/seating.csv',
    { schema: { summary: 'The confirmed parties by table, as CSV (managers)', params: byEvent } },
    async (request, reply) => {
      const csv = await seatingCsv(database, actorOf(request), request.params.eventId);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="seating.csv"')
        .send(csv);
    },
  );
};
