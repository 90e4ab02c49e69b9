import type {
  DiningTable,
  HistoryEntry,
  List,
  NewReservation,
  NewTable,
  RequestList,
  Reservation,
  ReservationCommand,
  TableBatch,
} from '@wedding/contract';
import { call, get, list, patch, post, remove } from './client';
import { eventPath, type EventAddress } from './events';

// A keyed write is safe to repeat, so it gives up on a silent try early.
const keyed = (key: string) => ({ headers: { 'Idempotency-Key': key }, timeout: 5000 });

export const requestTable = (eventId: string, data: NewReservation, key: string) =>
  call<Reservation>({ method: 'POST', url: `/events/${eventId}/reservations`, data, ...keyed(key) });
export const sendCommand = (id: string, data: ReservationCommand, key: string) =>
  call<Reservation>({ method: 'PATCH', url: `/reservations/${id}`, data, ...keyed(key) });

export const fetchOwnReservations = (weddingId: string) =>
  list<Reservation>('/reservations/mine', { weddingId });
export const fetchRequests = (weddingId: string, since?: number) =>
  get<RequestList>(`/weddings/${weddingId}/reservations`, { since });
export const fetchHistory = (id: string) => list<HistoryEntry>(`/reservations/${id}/history`);

/** As bytes, because decoding to text would drop the byte order mark that Excel needs. */
export const fetchSeatingCsv = (event: EventAddress) =>
  call<ArrayBuffer>({ url: `${eventPath(event)}/seating.csv`, responseType: 'arraybuffer' });

const tablesPath = (event: EventAddress) => `${eventPath(event)}/tables`;

export const fetchTables = (weddingId: string) => list<DiningTable>(`/weddings/${weddingId}/tables`);
export const createTable = (event: EventAddress, table: NewTable) =>
  post<DiningTable>(tablesPath(event), table);
export const createTables = (event: EventAddress, batch: TableBatch) =>
  post<List<DiningTable>>(`${tablesPath(event)}/batch`, batch);
export const updateTable = (event: EventAddress, id: string, changes: Partial<NewTable>) =>
  patch<DiningTable>(`${tablesPath(event)}/${id}`, changes);
export const deleteTable = (event: EventAddress, id: string) => remove(`${tablesPath(event)}/${id}`);
