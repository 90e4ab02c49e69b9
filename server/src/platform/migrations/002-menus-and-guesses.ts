export const menusAndGuesses = [
  `create table dishes (
    id text primary key,
    "eventId" text not null references events on delete cascade,
    course text not null,
    name text not null,
    description text,
    vegetarian integer not null,
    allergens text not null
  )`,
  `create index dishes_by_event on dishes ("eventId", id)`,

  `create table misses (
    subject text primary key,
    count integer not null,
    "lastAt" text not null
  )`,
  `create index misses_by_age on misses ("lastAt")`,
];
