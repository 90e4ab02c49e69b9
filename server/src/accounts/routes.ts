import { credentials, names, registration, session, user } from '@wedding/contract';
import { created, noContent, ok, type Routes } from '../http/routing';
import type { Darkroom } from '../photos/darkroom';
import { deleteAccount, readUser, register, rename, signIn, signOut } from './accounts';

export const accountRoutes: Routes<{ darkroom: Darkroom }> = async (api, { database, darkroom }) => {
  api.post(
    '/auth/register',
    {
      config: { open: true },
      schema: { summary: 'Register', body: registration, response: created(session) },
    },
    async (request, reply) => reply.code(201).send(await register(database, request.body)),
  );

  api.post(
    '/auth/login',
    { config: { open: true }, schema: { summary: 'Sign in', body: credentials, response: ok(session) } },
    (request) => signIn(database, request.body),
  );

  api.post(
    '/auth/logout',
    { schema: { summary: 'Sign out', response: noContent } },
    async (request, reply) => {
      await signOut(database, request.userId, request.tokenHash);
      return reply.code(204).send();
    },
  );

  api.get('/me', { schema: { summary: 'The caller', response: ok(user) } }, (request) =>
    readUser(database, request.userId),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change the caller’s names', body: names.partial(), response: ok(user) } },
    (request) => rename(database, request.userId, request.body),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account', response: noContent } },
    async (request, reply) => {
      await deleteAccount(database, request.userId);
      await darkroom.sweep();
      return reply.code(204).send();
    },
  );
};
