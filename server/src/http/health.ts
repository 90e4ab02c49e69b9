import { sql } from 'kysely';
import { z } from 'zod';
import { ok, type Routes } from './routing';

export const healthRoutes: Routes = async (api, { database }) => {
  api.get(
    '/health',
    {
      config: { open: true },
      schema: {
        summary: 'Whether the server can take requests',
        response: ok(z.object({ status: z.literal('ok') })),
      },
    },
    async () => {
      await sql`select 1`.execute(database.read);
      return { status: 'ok' as const };
    },
  );
};
