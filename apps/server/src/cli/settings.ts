import { Option } from 'commander';
import envPaths from 'env-paths';
import { resolve } from 'node:path';
import { z } from 'zod';
import { HostError } from '../host-error';

const origin = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => new URL(url).pathname === '/')
  .transform((url) => new URL(url).origin);

const settings = z.object({
  port: z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65_535)).default(4280),
  host: z.string().default('0.0.0.0'),
  dataDir: z
    .string()
    .transform((path) => resolve(process.env.INIT_CWD ?? '', path))
    .default(envPaths('family-chores', { suffix: '' }).data),
  publicUrl: origin.optional(),
  openSignUp: z.union([z.boolean(), z.stringbool()]).default(false),
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional(),
  smtpUrl: z.url({ protocol: /^smtps?$/ }).optional(),
  mailFrom: z.string().includes('@').optional(),
});

export type Settings = z.infer<typeof settings>;

/** Passwords have no flag, since other users of a machine can read its command lines. */
const SOURCES: Record<keyof Settings, { flag?: string; variable: string; expects: string }> = {
  port: { flag: '--port <number>', variable: 'PORT', expects: 'a port number, up to 65535' },
  host: {
    flag: '--host <address>',
    variable: 'FAMILY_CHORES_HOST',
    expects: 'the address to listen on',
  },
  dataDir: {
    flag: '--data-dir <folder>',
    variable: 'DATA_DIR',
    expects: 'the folder to keep data in',
  },
  publicUrl: {
    flag: '--public-url <url>',
    variable: 'PUBLIC_URL',
    expects: 'the address that devices use, with no path, such as https://chores.example.org',
  },
  openSignUp: {
    flag: '--open-sign-up',
    variable: 'OPEN_SIGN_UP',
    expects: 'true or false: whether anyone may start a household',
  },
  databaseUrl: {
    variable: 'DATABASE_URL',
    expects: 'a URL such as postgres://user:password@host/name',
  },
  smtpUrl: { variable: 'SMTP_URL', expects: 'a URL such as smtps://user:password@host' },
  mailFrom: { variable: 'MAIL_FROM', expects: 'the email address that codes come from' },
};

export function optionFor(name: keyof Settings): Option {
  const { flag = '', variable, expects } = SOURCES[name];
  return new Option(flag, `${expects} (or ${variable})`);
}

/** A flag wins over its variable, and an empty variable counts as unset. */
export function readSettings(
  flags: Record<string, unknown>,
  variables: NodeJS.ProcessEnv,
): Settings {
  const given = Object.entries(SOURCES).map(([name, { variable }]) => [
    name,
    flags[name] ?? (variables[variable]?.trim() || undefined),
  ]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (data?.smtpUrl !== undefined && data.mailFrom === undefined) {
    throw new HostError(`With SMTP_URL, MAIL_FROM must be ${SOURCES.mailFrom.expects}.`);
  }
  if (data) return data;

  const name = error.issues[0]?.path[0] as keyof Settings;
  const { flag, variable, expects } = SOURCES[name];
  throw new HostError(`${name in flags ? flag?.split(' ')[0] : variable} must be ${expects}.`);
}
