import type { HistoryEntry, NewReservation, Reservation, ReservationCommand } from '@wedding/contract';
import * as api from '../api/dining';
import { Refused, Unanswered } from '../api/failure';
import { randomKey } from '../device/randomKey';
import { outdate, readOf } from './reads';
import { useSession } from './session';

/** Puts each incoming copy in place, unless the one at hand is newer. */
export function mergeByRev(known: Reservation[], incoming: Reservation[]) {
  if (incoming.length === 0) return known;
  const merged = new Map(known.map((reservation) => [reservation.id, reservation]));
  for (const copy of incoming) {
    if (copy.rev > (merged.get(copy.id)?.rev ?? -1)) merged.set(copy.id, copy);
  }
  return [...merged.values()];
}

export const ownReservationsRead = (weddingId: string) =>
  readOf<Reservation[]>({
    key: `${weddingId}/own`,
    topic: 'reservations',
    weddingId,
    fetch: () => api.fetchOwnReservations(weddingId),
  });

export const requestsRead = (weddingId: string) =>
  readOf<{ items: Reservation[]; rev: number }>({
    key: `${weddingId}/requests`,
    topic: 'reservations',
    weddingId,
    managersOnly: true,
    async fetch(known) {
      const { items, rev, complete } = await api.fetchRequests(weddingId, known?.rev);
      return { rev, items: complete || !known ? items : mergeByRev(known.items, items) };
    },
  });

export const historyRead = ({ id, weddingId, guestId }: Reservation) =>
  readOf<HistoryEntry[]>({
    key: `${weddingId}/history/${id}`,
    topic: 'reservations',
    weddingId,
    managersOnly: guestId !== useSession.getState().userId,
    fetch: () => api.fetchHistory(id),
  });

function show(reservation: Reservation) {
  const { weddingId, guestId } = reservation;
  requestsRead(weddingId).edit((list) => ({ ...list, items: mergeByRev(list.items, [reservation]) }));
  if (guestId === useSession.getState().userId) {
    ownReservationsRead(weddingId).edit((items) => mergeByRev(items, [reservation]));
  }
}

const retryPausesMs = [300, 1000, 2000, 4000, 4000];

/**
 * Repeats one tap's write under one key until the server says what became of it. It stops after a
 * few tries, because a decision that lands minutes later would be a queued one.
 */
async function sendUntilAnswered(write: (key: string) => Promise<Reservation>, onChecking: () => void) {
  const key = randomKey();
  const { userId } = useSession.getState();
  const isSameUser = () => useSession.getState().userId === userId;

  for (let tries = 0; isSameUser(); tries += 1) {
    try {
      const reservation = await write(key);
      if (isSameUser()) show(reservation);
      return reservation;
    } catch (error) {
      if (error instanceof Refused && isSameUser()) {
        if (error.body.reservation) show(error.body.reservation);
        // A refusal shows that the screen was behind.
        outdate('reservations');
        outdate('tables');
      }
      if (!(error instanceof Unanswered)) throw error;
      const pause = retryPausesMs[tries];
      if (pause === undefined) break;
      onChecking();
      await new Promise((resolve) => setTimeout(resolve, pause));
    }
  }
  throw new Unanswered('unknown');
}

export const requestTable = (eventId: string, request: NewReservation, onChecking: () => void) =>
  sendUntilAnswered((key) => api.requestTable(eventId, request, key), onChecking);

export const sendCommand = (id: string, command: ReservationCommand, onChecking: () => void) =>
  sendUntilAnswered((key) => api.sendCommand(id, command, key), onChecking);
