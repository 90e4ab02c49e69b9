export const reservations = [
  `create table users (
    id text primary key,
    phone text not null unique,
    "firstName" text not null,
    "lastName" text not null,
    "passwordHash" text not null,
    rev integer not null,
    "createdAt" text not null
  )`,
  `create table sessions (
    "tokenHash" text primary key,
    "userId" text not null references users on delete cascade,
    "createdAt" text not null
  )`,
  `create index sessions_by_user on sessions ("userId")`,

  `create table weddings (
    id text primary key,
    title text not null,
    "joinCode" text not null unique,
    timezone text not null,
    "createdBy" text references users on delete set null,
    rev integer not null,
    "listResetRev" integer not null,
    "createdAt" text not null
  )`,
  `create table memberships (
    "weddingId" text not null references weddings on delete cascade,
    "userId" text not null references users on delete cascade,
    role text not null check (role in ('guest', 'manager')),
    "joinedAt" text not null,
    primary key ("userId", "weddingId")
  )`,
  `create index memberships_by_role on memberships ("weddingId", role, "userId")`,

  `create table events (
    id text primary key,
    "weddingId" text not null references weddings on delete cascade,
    name text not null,
    "venueName" text not null,
    address text not null,
    lat double precision,
    lon double precision,
    "startsAt" text not null,
    "endsAt" text not null,
    "diningEnabled" integer not null,
    check ("endsAt" > "startsAt"),
    check ((lat is null) = (lon is null))
  )`,
  `create index events_by_start on events ("weddingId", "startsAt")`,

  `create table "diningTables" (
    id text primary key,
    "eventId" text not null references events on delete cascade,
    label text not null,
    "labelKey" text not null,
    seats integer not null check (seats > 0),
    unique ("eventId", "labelKey")
  )`,

  // eventId is no foreign key, and eventName is a copy: a decided reservation outlives its event.
  `create table reservations (
    id text primary key,
    "weddingId" text not null references weddings on delete cascade,
    "eventId" text not null,
    "eventName" text not null,
    "guestId" text not null references users on delete cascade,
    "partySize" integer not null check ("partySize" > 0),
    "preferredTableId" text references "diningTables" on delete set null,
    "preferenceNote" text not null,
    status text not null check (status in ('pending', 'confirmed', 'rejected', 'cancelled')),
    "tableId" text references "diningTables",
    "rejectReason" text,
    "cancelCause" text,
    "decidedBy" text references users on delete set null,
    rev integer not null,
    "createdAt" text not null,
    "updatedAt" text not null,
    check ((status = 'confirmed') = ("tableId" is not null))
  )`,
  `create unique index one_active_reservation on reservations ("eventId", "guestId")
    where status in ('pending', 'confirmed')`,
  `create index reservations_by_guest on reservations ("guestId", id)`,
  `create index reservations_by_rev on reservations ("weddingId", rev)`,
  `create index reservations_by_table on reservations ("tableId") where "tableId" is not null`,
  `create index reservations_by_decider on reservations ("decidedBy") where "decidedBy" is not null`,
  `create index reservations_by_preference on reservations ("preferredTableId")
    where "preferredTableId" is not null`,

  `create table "reservationHistory" (
    "reservationId" text not null references reservations on delete cascade,
    rev integer not null,
    action text not null,
    "actorId" text references users on delete set null,
    at text not null,
    "tableId" text,
    "tableLabel" text,
    reason text,
    "idempotencyKey" text,
    fingerprint text,
    primary key ("reservationId", rev)
  )`,
  `create unique index one_write_per_key on "reservationHistory" ("actorId", "idempotencyKey")`,

  `create table notices (
    id text primary key,
    "userId" text not null,
    "weddingId" text not null,
    kind text not null,
    text text not null,
    "reservationId" text references reservations on delete cascade,
    "createdAt" text not null,
    foreign key ("userId", "weddingId") references memberships ("userId", "weddingId") on delete cascade
  )`,
  `create index notices_by_user on notices ("userId", id)`,
  `create index notices_by_reservation on notices ("reservationId")`,
];
