import type { EventChanges, NewEvent, WeddingEvent } from '@wedding/contract';
import { list, patch, post, remove } from './client';

export type EventAddress = Pick<WeddingEvent, 'id' | 'weddingId'>;
export const eventPath = ({ id, weddingId }: EventAddress) => `/weddings/${weddingId}/events/${id}`;

export const fetchEvents = (weddingId: string) => list<WeddingEvent>(`/weddings/${weddingId}/events`);
export const createEvent = (weddingId: string, event: NewEvent) =>
  post<WeddingEvent>(`/weddings/${weddingId}/events`, event);
export const updateEvent = (event: EventAddress, changes: EventChanges) =>
  patch<WeddingEvent>(eventPath(event), changes);
export const deleteEvent = (event: EventAddress) => remove(eventPath(event));
