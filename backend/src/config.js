import { accessSync, constants, existsSync, statSync } from 'node:fs';
import { z } from 'zod';
import { createNumericTextSchema } from './http/commonSchemas.js';
import { DEFAULT_REQUEST_LIMITS } from './http/rateLimits.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const WHATSAPP_VARIABLES = ['WHATSAPP_ACCESS_TOKEN', 'WHATSAPP_PHONE_NUMBER_ID'];
const MAIL_SENDER_PATTERN = /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/;

function isWritableDirectory(directory) {
  try {
    accessSync(directory, constants.W_OK);
    return statSync(directory).isDirectory();
  } catch {
    return false;
  }
}

/** The clients decode the user name and the password, and throw on a "%" that starts no escape sequence. */
function hasDecodableCredentials({ username, password }) {
  try {
    decodeURIComponent(`${username}:${password}`);
    return true;
  } catch {
    return false;
  }
}

function createUrlSchema(protocol, isAccepted = () => true) {
  return z
    .url({ protocol, abort: true })
    .refine((text) => hasDecodableCredentials(new URL(text)) && isAccepted(new URL(text)))
    .overwrite((text) => text.replace(/\/+$/, ''));
}

const secureUrlSchema = createUrlSchema(
  /^https?$/,
  (url) => url.protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(url.hostname),
);
const positiveIntegerSchema = createNumericTextSchema(z.int().positive());
const addressListSchema = z
  .string()
  .transform((text) => text.split(/\s*,\s*/))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
  // Trusting every address would let any client choose the address that its rate limit counts.
  .refine((ranges) => ranges.every((range) => !range.endsWith('/0')));

/** Each variable's schema, and the description of a valid value for the error message. */
const VARIABLES = {
  DATABASE_URL: [
    createUrlSchema(/^mysql$/, (url) => url.pathname.length > 1),
    'mysql://USER:PASSWORD@HOST:PORT/DATABASE, percent-encoded',
  ],
  DATABASE_TIMEOUT_MS: [
    createNumericTextSchema(z.int().min(1000).max(600_000)).default(10_000),
    'an integer from 1000 to 600000',
  ],
  PUBLIC_URL: [secureUrlSchema, 'the https:// address of this server'],
  EVIDENCE_DIRECTORY: [z.string().refine(isWritableDirectory), 'an existing, writable directory'],
  IBAN_ENCRYPTION_KEY: [
    z
      .hex()
      .length(64)
      .transform((text) => Buffer.from(text, 'hex')),
    '64 hexadecimal digits, from `openssl rand -hex 32`',
  ],
  STRIPE_SECRET_KEY: [z.string().regex(/^[sr]k_\S+$/), 'sk_... or rk_...'],
  STRIPE_PUBLISHABLE_KEY: [z.string().regex(/^pk_\S+$/), 'pk_...'],
  STRIPE_WEBHOOK_SECRET: [z.string().regex(/^whsec_\S+$/), 'whsec_...'],
  STRIPE_API_URL: [secureUrlSchema.default('https://api.stripe.com'), 'an https:// address'],
  SMTP_URL: [createUrlSchema(/^smtps?$/), 'smtps://USER:PASSWORD@HOST:PORT or smtp://..., percent-encoded'],
  MAIL_FROM: [z.string().regex(MAIL_SENDER_PATTERN), 'a sender such as Kerbline <no-reply@example.com>'],
  WHATSAPP_ACCESS_TOKEN: [z.string().regex(/^\S+$/), 'an access token, together with WHATSAPP_PHONE_NUMBER_ID'],
  WHATSAPP_PHONE_NUMBER_ID: [z.string().regex(/^\d+$/), 'a numeric id, together with WHATSAPP_ACCESS_TOKEN'],
  WHATSAPP_API_URL: [secureUrlSchema.default('https://graph.facebook.com/v23.0'), 'an https:// address'],
  VALHALLA_URL: [createUrlSchema(/^https?$/).optional(), 'an http:// or https:// address'],
  PLACES_FILE: [
    z
      .string()
      .refine((filePath) => existsSync(filePath))
      .optional(),
    'the path of a GeoJSON file',
  ],
  REDIS_URL: [createUrlSchema(/^rediss?$/).optional(), 'redis://HOST:PORT or rediss://..., percent-encoded'],
  TRUSTED_PROXIES: [addressListSchema.optional(), 'comma-separated IP addresses or CIDR ranges other than /0'],
  REQUEST_LIMIT_PER_SESSION: [positiveIntegerSchema.default(DEFAULT_REQUEST_LIMITS.perSession), 'a positive integer'],
  REQUEST_LIMIT_PER_ADDRESS: [positiveIntegerSchema.default(DEFAULT_REQUEST_LIMITS.perAddress), 'a positive integer'],
  HOST: [z.string().default('127.0.0.1'), 'an address to listen on'],
  PORT: [createNumericTextSchema(z.int().min(0).max(65_535)).default(3000), 'an integer from 0 to 65535'],
  LOG_LEVEL: [z.enum(['error', 'warn', 'info', 'debug']).default('info'), 'error, warn, info or debug'],
};

/** With one live key and one test key, the card sheet cannot load any intent that the backend creates. */
function hasMixedStripeModes({ STRIPE_SECRET_KEY: secretKey, STRIPE_PUBLISHABLE_KEY: publishableKey }) {
  return Boolean(secretKey && publishableKey) && secretKey.includes('_live_') !== publishableKey.includes('_live_');
}

/** Parses the variables `names`. Throws one error that lists every problem, without the values, which may be secret. */
export function readVariables(environment, names) {
  const values = {};
  const problems = [];
  for (const name of names) {
    const [schema, expectation] = VARIABLES[name];
    const text = environment[name]?.trim() || undefined;
    const { success, data } = schema.safeParse(text);
    values[name] = data;
    if (!success) {
      problems.push(`  ${name} is ${text ? 'invalid' : 'missing'}: expected ${expectation}`);
    }
  }
  if (hasMixedStripeModes(values)) {
    problems.push('  STRIPE_PUBLISHABLE_KEY is invalid: expected the mode of STRIPE_SECRET_KEY, test or live');
  }
  if (problems.length > 0) {
    throw new Error(['Invalid environment (see docs/deployment.md):', ...problems].join('\n'));
  }
  return values;
}

export function readConfig(environment) {
  const hasWhatsapp = WHATSAPP_VARIABLES.some((name) => environment[name]?.trim());
  const names = Object.keys(VARIABLES).filter((name) => hasWhatsapp || !WHATSAPP_VARIABLES.includes(name));
  const values = readVariables(environment, names);
  // The prefix keeps deployments apart that share a Redis server.
  const keyPrefix = `kerbline:${new URL(values.DATABASE_URL).pathname.slice(1)}:`;
  return {
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    publicUrl: values.PUBLIC_URL,
    databaseUrl: values.DATABASE_URL,
    databaseTimeoutMs: values.DATABASE_TIMEOUT_MS,
    evidenceDirectory: values.EVIDENCE_DIRECTORY,
    ibanEncryptionKey: values.IBAN_ENCRYPTION_KEY,
    placesFile: values.PLACES_FILE,
    valhallaUrl: values.VALHALLA_URL,
    trustedProxies: values.TRUSTED_PROXIES,
    requestLimits: { perSession: values.REQUEST_LIMIT_PER_SESSION, perAddress: values.REQUEST_LIMIT_PER_ADDRESS },
    redis: values.REDIS_URL && { url: values.REDIS_URL, keyPrefix },
    smtp: { url: values.SMTP_URL, from: values.MAIL_FROM },
    stripe: {
      apiUrl: values.STRIPE_API_URL,
      secretKey: values.STRIPE_SECRET_KEY,
      publishableKey: values.STRIPE_PUBLISHABLE_KEY,
      webhookSecret: values.STRIPE_WEBHOOK_SECRET,
    },
    whatsapp: values.WHATSAPP_ACCESS_TOKEN && {
      apiUrl: values.WHATSAPP_API_URL,
      accessToken: values.WHATSAPP_ACCESS_TOKEN,
      phoneNumberId: values.WHATSAPP_PHONE_NUMBER_ID,
    },
  };
}
