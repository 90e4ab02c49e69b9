import { hash, verify } from '@node-rs/argon2';
import type { Credentials, Names, Registration, Session } from '@wedding/contract';
import { resetRequestLists } from '../dining/requestList';
import { discardMedia } from '../photos/looseMedia';
import { dropPhotos } from '../photos/release';
import type { Database } from '../platform/database';
import { found, Refusal } from '../platform/refusal';
import { newId, now } from '../platform/stamps';
import { announceChange, lockWeddingsOf } from '../weddings/lock';
import { dropMember } from '../weddings/members';
import { checkNotPaused, countMiss, forgiveMisses } from './guesses';
import { changeAccount } from './lock';
import { toUser } from './queries';
import { endSessions, startSession } from './sessions';

export async function register(database: Database, { password, ...person }: Registration): Promise<Session> {
  const passwordHash = await hash(password);
  return database.write(async ({ db }) => {
    const account = await db
      .insertInto('users')
      .values({ id: newId(), ...person, passwordHash, rev: 0, createdAt: now() })
      .onConflict((conflict) => conflict.column('phone').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!account) throw new Refusal('phone_taken');
    return { token: await startSession(db, account.id), user: toUser(account) };
  });
}

export async function signIn(database: Database, { phone, password }: Credentials): Promise<Session> {
  const subject = `password:${phone}` as const;
  await checkNotPaused(database.read, subject);
  const known = await database.read
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirst();
  // An unknown number costs a hash too, so the answer's timing says nothing.
  const matches = await (known ? verify(known.passwordHash, password) : hash(password));
  if (!known || !matches) {
    await countMiss(database, subject);
    throw new Refusal('wrong_credentials');
  }

  return changeAccount(database, known.id, async ({ db }, account) => {
    if (account.passwordHash !== known.passwordHash) throw new Refusal('wrong_credentials');
    await checkNotPaused(db, subject);
    await forgiveMisses(db, subject);
    return { token: await startSession(db, account.id), user: toUser(account) };
  });
}

export const signOut = (database: Database, userId: string, tokenHash: string) =>
  database.write((transaction) => endSessions(transaction, userId, tokenHash));

export const readUser = async (database: Database, userId: string) =>
  toUser(
    found(await database.read.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst()),
  );

export const rename = (database: Database, userId: string, changes: Partial<Names>) =>
  changeAccount(database, userId, async (transaction, account) => {
    const { firstName = account.firstName, lastName = account.lastName } = changes;
    for (const change of await lockWeddingsOf(transaction, userId)) {
      await resetRequestLists(change);
      announceChange(change, 'members', 'managers');
    }
    await transaction.db.updateTable('users').set({ firstName, lastName }).where('id', '=', userId).execute();
    return toUser({ ...account, firstName, lastName });
  });

export const deleteAccount = (database: Database, userId: string) =>
  changeAccount(database, userId, async (transaction, { selfieId }) => {
    for (const change of await lockWeddingsOf(transaction, userId)) {
      await dropPhotos(change, { uploaderId: userId });
      await dropMember(change, userId);
      await resetRequestLists(change);
    }
    if (selfieId) await discardMedia(transaction.db, [selfieId]);
    await endSessions(transaction, userId);
    await transaction.db.deleteFrom('users').where('id', '=', userId).execute();
  });
