import { z } from 'zod';
import { appLinkSettings } from './app-links/settings';
import { authSettings } from './auth/settings';
import { CommandError } from './command-error';
import { DEFAULT_POOL_SIZE } from './db/pool';
import { deliverySettings } from './delivery/settings';
import { mapSettings } from './map/settings';
import { booleanSchema, createIntegerSchema, createListSchema } from './setting-schemas';

export type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;

const proxySchema = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected "loopback", IP addresses or CIDR ranges, separated by commas',
});

export const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected a URL such as postgres://volunteer:password@localhost:5432/volunteer',
  }),
  SECRET: z
    .string({
      error: `Expected at least ${MIN_SECRET_LENGTH} random characters. Run: npm run admin -- generate-secret`,
    })
    .min(MIN_SECRET_LENGTH),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true, error: 'Expected a URL such as https://volunteer.example.org' })
    .refine((url) => new URL(url).pathname === '/', 'Expected no path: the app needs a host name of its own')
    .transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUST_PROXY: createListSchema(proxySchema).optional(),
  DATABASE_POOL_SIZE: createIntegerSchema(2, 100).default(DEFAULT_POOL_SIZE),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(1200),
  LOG_REQUESTS: booleanSchema.default(true),
  ...authSettings,
  ...deliverySettings,
  ...mapSettings,
  ...appLinkSettings,
});
export type Settings = z.infer<typeof settingsSchema>;

/** A line such as `NAME=` leaves that setting unset. */
export function omitBlankValues(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** Throws one error that names every invalid setting, followed by `otherProblems`. It quotes no value. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
  otherProblems: string[],
) {
  const result = schema.safeParse(omitBlankValues(environment));
  if (result.success && otherProblems.length === 0) return result.data;

  const issues = result.error?.issues ?? [];
  const problems = new Set([
    ...issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`),
    ...otherProblems,
  ]);
  throw new CommandError(
    ['Some settings are missing or invalid (see .env.example):', ...problems].join('\n- '),
  );
}

export function parseSettings(environment: Environment, otherProblems: string[] = []): Settings {
  return parseEnvironment(settingsSchema, environment, otherProblems);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment, []).DATABASE_URL;
}
