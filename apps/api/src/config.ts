import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { z } from 'zod';
import type { SmtpOptions } from './adapters/mailer';
import { masterKeysSchema } from './adapters/masterKeys';
import type { S3Options } from './adapters/s3MediaStore';
import { OperationalError } from './lib/operationalError';
import { DEFAULT_REVIEW_POLICY } from './services/context';

/** Applies to MySQL, S3 and SMTP. No setting weakens it; NODE_EXTRA_CA_CERTS adds a private authority. */
export const VERIFIED_TLS = { minVersion: 'TLSv1.2', rejectUnauthorized: true } as const;

const LOOPBACK_HOSTS = ['127.0.0.1', '::1', 'localhost'];

function defineUrl(protocol: RegExp, error: string): z.ZodType<URL, string> {
  return z.url({ protocol, hostname: /./, error }).transform((text) => new URL(text));
}

/** Accepts only what the server reads, so that a parameter such as `?ssl=false` is refused and not ignored. */
function defineServiceUrl(protocol: RegExp, form: string): z.ZodType<URL, string> {
  return defineUrl(protocol, `must have the form ${form}`)
    .refine(({ search }) => search === '', 'takes no parameters: verified TLS is always required')
    .refine(({ href }) => !/%(?![\da-f]{2})/i.test(href), 'must have its user and password percent-encoded');
}

function convertSmtpUrl({ protocol, hostname, port, username, password }: URL): SmtpOptions {
  const secure = protocol === 'smtps:';
  const auth = username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined;
  return {
    host: hostname,
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: true,
    tls: VERIFIED_TLS,
    auth,
  };
}

const httpsUrl = defineUrl(/^https$/, 'must be an https:// URL');
const httpsOrigin = httpsUrl
  .refine(({ href, origin }) => href === `${origin}/`, 'must be an origin, with no path')
  .transform(({ origin }) => origin);
const port = z.coerce.number().int().min(1).max(65535);

export const databaseSettings = z.object({
  DATABASE_URL: defineServiceUrl(/^mysql$/, 'mysql://USER:PASSWORD@HOST:PORT/DATABASE')
    .refine(({ pathname }) => pathname.length > 1, 'must name a database')
    // mysql2 does not compare an IP address with the certificate.
    .refine(({ hostname }) => !isIP(hostname.replace(/[[\]]/g, '')), "must use the DNS name in MySQL's TLS certificate")
    .transform(({ href }) => href),
  DATABASE_RUNTIME_USER: z.string().default('deckle_app'),
});

export const storeSettings = databaseSettings.extend({ ENCRYPTION_KEYS: masterKeysSchema });

export const bucketSettings = z
  .object({
    S3_ENDPOINT: httpsUrl,
    S3_REGION: z.string().default('us-east-1'),
    S3_BUCKET: z.string(),
    S3_FORCE_PATH_STYLE: z.stringbool().default(true),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
  })
  .transform((settings): S3Options => ({
    endpoint: settings.S3_ENDPOINT.href,
    region: settings.S3_REGION,
    bucket: settings.S3_BUCKET,
    forcePathStyle: settings.S3_FORCE_PATH_STYLE,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    tls: VERIFIED_TLS,
  }));

export const retentionSettings = z.object({ BACKUP_RETENTION_DAYS: z.coerce.number().int().min(1).default(30) });

export const serviceSettings = storeSettings
  .extend({
    PUBLIC_URL: httpsOrigin,
    SMTP_URL: defineServiceUrl(/^smtps?$/, 'smtps://USER:PASSWORD@HOST:PORT, or smtp:// for STARTTLS').transform(
      convertSmtpUrl,
    ),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(3000),
    METRICS_PORT: port.optional(),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
    CORS_ORIGINS: z
      .string()
      .transform((text) => text.split(/\s*,\s*/))
      .pipe(z.array(httpsOrigin))
      .default([]),
    CRASH_REPORT_ORIGIN: httpsOrigin.optional(),
    REVIEW_TIMEOUT_HOURS: z.coerce.number().positive().default(DEFAULT_REVIEW_POLICY.timeoutHours),
    KNOWN_ANSWER_SHARE: z.coerce.number().min(0).max(0.5).default(DEFAULT_REVIEW_POLICY.knownAnswerShare),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine(({ HOST, TLS_CERT_FILE }) => TLS_CERT_FILE || LOOPBACK_HOSTS.includes(HOST), {
    path: ['TLS_CERT_FILE'],
    error: 'is required unless HOST is a loopback address',
  })
  .refine(({ TLS_CERT_FILE, TLS_KEY_FILE }) => !TLS_CERT_FILE === !TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'must be set together with TLS_CERT_FILE',
  });

export type ServiceSettings = z.output<typeof serviceSettings>;

export function readSettingFile(name: string, path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    throw new OperationalError(`${name}: cannot read ${path} (${(error as NodeJS.ErrnoException).code})`);
  }
}

/**
 * Validates the variables that `schema` names, each with `prefix` in front. `NAME_FILE` supplies `NAME` from a file,
 * and an empty value counts as unset. The error lists each invalid setting by name, and never a value.
 */
export function readSettings<Schema extends z.ZodObject | z.ZodPipe<z.ZodObject>>(
  schema: Schema,
  { prefix = '', environment = process.env } = {},
): z.output<Schema> {
  function readValue(name: string): string | undefined {
    const path = environment[`${name}_FILE`];
    return (environment[name] || (path && readSettingFile(`${name}_FILE`, path)))?.trim() || undefined;
  }

  const names = Object.keys('shape' in schema ? schema.shape : schema.in.shape);
  const values = Object.fromEntries(names.map((name) => [name, readValue(prefix + name)]));
  const result = z.safeParse(schema, values, {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data as z.output<Schema>;
  const problems = result.error.issues.map(({ path, message }) => `${prefix}${String(path[0])}: ${message}`);
  throw new OperationalError(problems.join('\n'));
}
