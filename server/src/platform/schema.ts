import type { CancelCause, Dish, HistoryEntry, Notice, Photo, Role, Status } from '@wedding/contract';

// SQLite binds neither booleans nor dates, so both databases hold flags as 0 or 1 and instants as ISO text.
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface Schema {
  users: {
    id: string;
    phone: string;
    firstName: string;
    lastName: string;
    passwordHash: string;
    selfieId: string | null;
    faceEmbedding: Buffer | null;
    /** Raised to lock the account. */
    rev: number;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; createdAt: string };
  misses: { subject: string; count: number; lastAt: string };
  weddings: {
    id: string;
    title: string;
    joinCode: string;
    timezone: string;
    createdBy: string | null;
    /** Raised to lock the wedding, which also numbers its changes. */
    rev: number;
    /** A copy of the request list from before this rev must be read again whole. */
    listResetRev: number;
    createdAt: string;
  };
  memberships: { weddingId: string; userId: string; role: Role; joinedAt: string };
  events: {
    id: string;
    weddingId: string;
    name: string;
    venueName: string;
    address: string;
    lat: number | null;
    lon: number | null;
    startsAt: string;
    endsAt: string;
    diningEnabled: Flag;
  };
  /** `allergens` is a JSON list. */
  dishes: Omit<Dish, 'vegetarian' | 'allergens'> & { vegetarian: Flag; allergens: string };
  diningTables: { id: string; eventId: string; label: string; labelKey: string; seats: number };
  reservations: {
    id: string;
    weddingId: string;
    eventId: string;
    eventName: string;
    guestId: string;
    partySize: number;
    preferredTableId: string | null;
    preferenceNote: string;
    status: Status;
    tableId: string | null;
    rejectReason: string | null;
    cancelCause: CancelCause | null;
    decidedBy: string | null;
    rev: number;
    createdAt: string;
    updatedAt: string;
  };
  reservationHistory: Omit<HistoryEntry, 'actorName' | 'localAt'> & {
    reservationId: string;
    rev: number;
    idempotencyKey: string | null;
    fingerprint: string | null;
  };
  notices: Notice & { userId: string };
  photos: Omit<Photo, 'mediaUrl' | 'thumbnailUrl' | 'hidden'> & {
    /** Of the bytes that were uploaded. */
    digest: string;
    attempts: number;
    /** From when a process may take the photo to match it. Null once matching has ended. */
    claimableAt: string | null;
    hidden: Flag;
  };
  photoFaces: {
    id: string;
    photoId: string;
    weddingId: string;
    x: number;
    y: number;
    width: number;
    height: number;
    embedding: Buffer;
  };
  /** Every pair of a face and a member's selfie that reaches the matching cosine. */
  likenesses: { faceId: string; photoId: string; userId: string; weddingId: string; score: number };
  rematches: { id: string; userId: string; weddingId: string };
  looseMedia: { id: string; removeAt: string };
}
