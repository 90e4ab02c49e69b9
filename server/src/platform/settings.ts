import { z } from 'zod';
import { OperatorError } from './operatorError';

function whole(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const schema = z.object({
  PORT: whole(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|:memory:$)/, 'must start with postgres:// or be :memory:')
    .optional(),
  RATE_LIMIT: whole(1, Number.MAX_SAFE_INTEGER).default(1200),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine(
      (list) => list.every((address) => proxyAddress.safeParse(address).success),
      'must list IP addresses or ranges, separated by commas',
    )
    .optional(),
  LOG_LEVEL: z.enum(logLevels, `must be one of ${logLevels.join(', ')}`).default('info'),
});

export type Settings = z.infer<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.slice(0, 1).map(({ path, message }) => `${path.join()} ${message}`);
  throw new OperatorError(`The setting ${problems.join()}.`);
}
