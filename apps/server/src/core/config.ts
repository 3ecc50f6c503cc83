import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

export type Env = Record<string, string | undefined>;

export interface Config {
  dataDir: string;
  host: string;
  port: number;
  databaseUrl: string | undefined;
  /** Where the club's secret is kept, if the operator has chosen a place. */
  secretsDir: string | undefined;
  /** Where members reach the club, with no trailing slash. Links are built from it, never from a request. */
  publicUrl: string;
  /** Addresses or ranges of the proxies whose forwarded headers are believed. */
  trustProxy: string | undefined;
  logLevel: string;
  /** Each service reads its own settings from here with `readSettings`. */
  env: Env;
}

export interface ConfigOptions {
  data: string;
  host?: string | undefined;
  port?: string | undefined;
}

/** Reads named settings, an empty one counting as unset. Each message continues a sentence that starts with the name. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new OperatorError(`${issue?.path.join('.')} ${issue?.message}.`);
}

const PORT_RULE = 'must be a number from 0 to 65535';
const settings = z.object({
  '--port': z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  CLUB_PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://members.example.com', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must not have a path')
    .transform((url) => new URL(url).origin)
    .optional(),
  CLUB_SECRETS_DIR: z.string().optional(),
  CLUB_TRUST_PROXY: z
    .string()
    .regex(/^[\d\sa-f.:,/]+$/i, 'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8')
    .optional(),
  CLUB_LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('warn'),
});

export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export function readConfig({ data, host = '127.0.0.1', port }: ConfigOptions, env: Env): Config {
  const read = readSettings(settings, { ...env, '--port': port });
  return {
    dataDir: resolve(data),
    host,
    port: read['--port'],
    databaseUrl: read.DATABASE_URL,
    secretsDir: read.CLUB_SECRETS_DIR && resolve(read.CLUB_SECRETS_DIR),
    publicUrl: read.CLUB_PUBLIC_URL ?? localUrl(host, read['--port']),
    trustProxy: read.CLUB_TRUST_PROXY,
    logLevel: read.CLUB_LOG_LEVEL,
    env,
  };
}
