import { z } from 'zod';
import { OperatorError } from './operatorError';

function whole(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const logLevels = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const schema = z.object({
  PORT: whole(0, 65535).default(3000).describe('the port to listen on (3000)'),
  HOST: z.string().default('127.0.0.1').describe('0.0.0.0 lets phones on the network in (127.0.0.1)'),
  DATA_DIR: z.string().default('./data').describe('the folder of the database and the pictures (./data)'),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|:memory:$)/, 'must start with postgres:// or be :memory:')
    .optional()
    .describe('postgres://… to use PostgreSQL, or :memory: to save nothing'),
  RATE_LIMIT: whole(1, Number.MAX_SAFE_INTEGER).default(1200).describe('calls a minute for one user (1200)'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .refine(
      (list) => list.every((address) => proxyAddress.safeParse(address).success),
      'must list IP addresses or ranges, separated by commas',
    )
    .optional()
    .describe('the addresses of proxies whose X-Forwarded-For is believed'),
  LOG_LEVEL: z
    .enum(logLevels, `must be one of ${logLevels.join(', ')}`)
    .default('info')
    .describe(`${logLevels.join(', ')} (info)`),
});

export type Settings = z.infer<typeof schema>;

export const describeSettings = () =>
  Object.entries(schema.shape)
    .map(([name, { description }]) => `  ${name.padEnd(14)}${description}`)
    .join('\n');

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.slice(0, 1).map(({ path, message }) => `${path.join()} ${message}`);
  throw new OperatorError(`The setting ${problems.join()}.`);
}
