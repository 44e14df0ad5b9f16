import * as z from 'zod';

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({protocol, error: `must be a URL such as ${example}`});
}

const webUrlSchema = createUrlSchema(/^https?$/, 'https://example.com');

const listSchema = z.string().transform(list => list.split(',').map(item => item.trim()));

/** Every setting is described in .env.example. */
const serverSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  REDIS_URL: createUrlSchema(/^rediss?$/, 'redis://localhost:6379').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  PUBLIC_URL: webUrlSchema
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'must have no path')
    .transform(url => new URL(url).origin),
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .default([]),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  OPERATOR_EMAIL: z.email('must be an e-mail address'),
  TERMS_URL: webUrlSchema.optional(),
  PRIVACY_URL: webUrlSchema.optional(),
  APP_STORE_URL: webUrlSchema.optional(),
  PLAY_STORE_URL: webUrlSchema.optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAM_ID.bundle.id')
    .optional(),
  ANDROID_PACKAGE: z.string().default('app.feltside'),
  ANDROID_CERT_FINGERPRINTS: listSchema
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints'),
      ),
    )
    .default([]),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/, 'must be a URL with {z}, {x} and {y}')
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().optional(),
});
export type Settings = z.infer<typeof serverSettingsSchema>;

const releaseSettingsSchema = serverSettingsSchema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.email('must be an e-mail address'),
});

export class SettingsError extends Error {}

function describeRootCause(error: unknown): string {
  if (error instanceof AggregateError) {
    return describeRootCause(error.errors[0]);
  }
  if (error instanceof Error) {
    return error.cause ? describeRootCause(error.cause) : error.message;
  }
  return String(error);
}

/** For a well-formed setting that fails on first use. The value is omitted: it can hold a password. */
export function createUnusableSettingError(name: keyof Settings, cause: unknown): SettingsError {
  return new SettingsError(`${name} is not usable: ${describeRootCause(cause)}`);
}

type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // `NAME=` in an env file means that the setting is unset.
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return values[name] === undefined
      ? `${name} is not set`
      : `${name} is invalid: ${issue.message}`;
  });
  throw new SettingsError(messages.join('\n'));
}

export function readServerSettings(environment: Environment): Settings {
  return parseEnvironment(serverSettingsSchema, environment);
}

export function readReleaseSettings(
  environment: Environment,
): z.infer<typeof releaseSettingsSchema> {
  return parseEnvironment(releaseSettingsSchema, environment);
}
