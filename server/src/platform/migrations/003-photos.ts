export const photos = [
  `alter table users add column "selfieId" text`,
  `alter table users add column "faceEmbedding" bytea`,

  `create table photos (
    id text primary key,
    "weddingId" text not null references weddings on delete cascade,
    "uploaderId" text not null references users on delete cascade,
    digest text not null,
    width integer not null,
    height integer not null,
    "takenAt" text,
    "matchState" text not null check ("matchState" in ('queued', 'processing', 'done', 'failed')),
    attempts integer not null,
    "claimableAt" text,
    hidden integer not null,
    "createdAt" text not null,
    unique ("uploaderId", "weddingId", digest),
    check (("matchState" in ('queued', 'processing')) = ("claimableAt" is not null))
  )`,
  `create index photos_by_wedding on photos ("weddingId", id)`,
  `create index photos_to_match on photos ("claimableAt") where "claimableAt" is not null`,

  `create table "photoFaces" (
    id text primary key,
    "photoId" text not null references photos on delete cascade,
    "weddingId" text not null,
    x double precision not null,
    y double precision not null,
    width double precision not null,
    height double precision not null,
    embedding bytea not null
  )`,
  `create index faces_by_photo on "photoFaces" ("photoId")`,
  `create index faces_by_wedding on "photoFaces" ("weddingId", id)`,

  `create table likenesses (
    "faceId" text not null references "photoFaces" on delete cascade,
    "photoId" text not null,
    "userId" text not null,
    "weddingId" text not null,
    score double precision not null,
    primary key ("faceId", "userId"),
    foreign key ("userId", "weddingId") references memberships ("userId", "weddingId") on delete cascade
  )`,
  `create index likenesses_by_member on likenesses ("userId", "weddingId", "photoId")`,
  `create index likenesses_by_photo on likenesses ("photoId")`,

  `create table rematches (
    id text primary key,
    "userId" text not null,
    "weddingId" text not null,
    foreign key ("userId", "weddingId") references memberships ("userId", "weddingId") on delete cascade
  )`,

  `create table "looseMedia" (id text primary key, "removeAt" text not null)`,
];
