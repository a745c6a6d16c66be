import { z } from 'zod';
import { OperatorError } from './operatorError';

export const IN_MEMORY = ':memory:';

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

/** An http or https address. It loses any closing slash, so a path can be added to it. */
const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with http:// or https://' })
  .transform((address) => address.replace(/\/+$/, ''));

const origin = webAddress
  .refine(
    (address) => !URL.canParse(address) || new URL(address).pathname === '/',
    'must have no path, such as https://golf.example.org',
  )
  .transform((address) => new URL(address).origin);

const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  /** The address that people open, where a proxy stands in front. */
  PUBLIC_URL: origin.optional(),
  /** The addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxyAddress.safeParse(entry.trim()).success),
      'must be "loopback", or addresses or ranges with commas between them',
    )
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address that starts with postgres://')
    .optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('warn'),

  OIDC_ISSUER: webAddress.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  /** The provider's name on the sign-in button. */
  OIDC_NAME: z.string().optional(),
  /** Lets the stand-in sign-in answer beyond this machine, to those who hold the key. */
  STAND_IN_KEY: z
    .string()
    .regex(/^[\w-]{16,200}$/, 'must be at least 16 letters or digits')
    .optional(),
  /** The live-reloading bundler's address, whose pages may call this server. */
  DEV_ORIGIN: origin.optional(),

  PHOTON_URL: webAddress.optional(),
  OSRM_URL: webAddress.optional(),
  PLANNER_URL: webAddress.optional(),
  PLANNER_MODEL: z.string().optional(),
  PLANNER_KEY: z.string().optional(),

  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export type Config = z.infer<typeof settings>;
type Setting = keyof Config;

/** Each setting on the left is of no use without those on its right. */
const NEEDS: Partial<Record<Setting, Setting[]>> = {
  OIDC_ISSUER: ['OIDC_CLIENT_ID'],
  OIDC_CLIENT_ID: ['OIDC_ISSUER'],
  OIDC_CLIENT_SECRET: ['OIDC_ISSUER'],
  PLANNER_URL: ['PLANNER_MODEL'],
  PLANNER_MODEL: ['PLANNER_URL'],
  S3_BUCKET: ['S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  S3_ENDPOINT: ['S3_BUCKET'],
};

/** The checked settings. An empty variable counts as unset. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: config, error } = settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '));

  for (const [name, needed] of Object.entries(NEEDS)) {
    const missing = config[name as Setting] ? needed.filter((other) => !config[other]) : [];
    if (missing.length > 0) throw new OperatorError(`${name} also needs ${missing.join(' and ')}`);
  }
  return config;
}
