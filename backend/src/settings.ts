import { isEmail } from '@rehab-sport/contract';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartError } from './errors';

const DEFAULT_HOST = '127.0.0.1';

export const isLoopback = (host: string) => /^(localhost|\[?::1\]?|(::ffff:)?127(\.\d+){3})$/.test(host);

const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be an address such as ${example}` });
const secret = z
  .string()
  .refine((value) => value.length >= 32 && new Set(value).size >= 10, 'must be at least 32 random characters');
const isProxy = (entry: string) =>
  /^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.split('/')[0] ?? '') > 0;

const environment = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(8001),
  HOST: z.string().default(DEFAULT_HOST),
  PUBLIC_URL: url(/^https?$/, 'https://termine.example.de')
    .refine((value) => /^https?:\/\/[^/?#]+\/?$/.test(value), 'must have no path')
    .transform((value) => value.replace(/\/$/, ''))
    .optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SECRET: secret.optional(),
  OPERATOR_KEY: secret.optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.de').optional(),
  MAIL_FROM: z
    .string()
    .refine((value) => /^[^\n\r@]+@[^\n\r@]+$/.test(value), 'must be an e-mail address')
    .optional(),
  SUPPORT_EMAIL: z.string().refine(isEmail, 'must be an e-mail address').optional(),
  OPERATOR_NAME: z.string().trim().max(300).optional(),
  PUSH_RELAY_URL: url(/^https?$/, 'http://127.0.0.1:8088').optional(),
  TRUST_PROXY: z
    .string()
    .transform((value) => value.split(',').map((entry) => entry.trim()))
    .refine((entries) => entries.every(isProxy), "must list the proxy's addresses, such as 127.0.0.1 or loopback")
    .optional(),
  NODE_ENV: z.string().optional(),
});

const NEEDED_IN_PRODUCTION = ['DATABASE_URL', 'SECRET', 'OPERATOR_KEY', 'SMTP_URL', 'PUBLIC_URL'] as const;

type Variables = Record<string, string | undefined>;

const isHttps = (address = '') => URL.parse(address)?.protocol === 'https:';

/** A blank DATABASE_URL counts too: it is a secret that failed to arrive, and real data must not land in a trial. */
const meansProduction = ({ DATABASE_URL, NODE_ENV, PUBLIC_URL }: Variables) =>
  DATABASE_URL !== undefined || NODE_ENV === 'production' || isHttps(PUBLIC_URL);

function productionFaults(given: Variables) {
  const faults = NEEDED_IN_PRODUCTION.filter((name) => !given[name]).map((name) => `${name}: is needed in production`);
  const address = URL.parse(given.PUBLIC_URL ?? '');
  if (address?.protocol === 'http:' && !isLoopback(address.hostname))
    faults.push('PUBLIC_URL: must start with https://');
  if (isHttps(given.PUBLIC_URL) && !isLoopback(given.HOST ?? DEFAULT_HOST) && !given.TRUST_PROXY)
    faults.push("TRUST_PROXY: must list the proxy's addresses, or everyone behind it would share one rate limit");
  if (given.SECRET && given.SECRET === given.OPERATOR_KEY) faults.push('OPERATOR_KEY: must differ from SECRET');
  return faults;
}

/** Names every wrong setting at once. A blank one counts as not set. */
export function readEnvironment(variables: Variables) {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const trial = !meansProduction(variables);
  const { data: env, error } = environment.safeParse(given);
  const faults = [
    ...(error?.issues ?? []).map(({ path, message }) => `${path.join('.')}: ${message}`),
    ...(trial ? [] : productionFaults(given)),
  ];
  if (!env || faults.length > 0) throw new StartError(`Please check these settings:\n  ${faults.join('\n  ')}`);

  const reachableHost = env.HOST === '0.0.0.0' || env.HOST.includes(':') ? 'localhost' : env.HOST;
  const publicUrl = env.PUBLIC_URL ?? `http://${reachableHost}:${env.PORT}`;
  return {
    trial,
    port: env.PORT,
    host: env.HOST,
    publicUrl,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    secret: env.SECRET,
    operatorKey: env.OPERATOR_KEY,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Rehab Sport <no-reply@${new URL(publicUrl).hostname}>`,
    supportEmail: env.SUPPORT_EMAIL ?? (trial ? 'support@example.org' : null),
    operatorName: env.OPERATOR_NAME ?? null,
    pushRelayUrl: env.PUSH_RELAY_URL,
    push: env.PUSH_RELAY_URL ? 'relay' : trial ? 'socket' : 'none',
    // In production, only a proxy on this machine can reach a loopback address.
    trustProxy: env.TRUST_PROXY ?? (!trial && isLoopback(env.HOST) && 'loopback'),
  } as const;
}

export type Settings = Omit<ReturnType<typeof readEnvironment>, 'secret' | 'operatorKey'> & {
  secret: string;
  operatorKey: string;
};
