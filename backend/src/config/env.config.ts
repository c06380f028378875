import path from 'node:path'
import { PLANS } from '@forecourt/rules'
import { z } from 'zod'
import { DEFAULT_HOST, DEFAULT_PORT } from './address'

const schema = z.object({
  /** 0 takes any free port. */
  PORT: z.coerce.number().int().min(0).max(65535).default(DEFAULT_PORT),
  /** The address to listen on. */
  HOST: z.string().default(DEFAULT_HOST),
  /** The start of every link and QR code. When absent, this machine's address on its network. */
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin)
    .default(''),
  /** Holds the database, media, secret and unsent mail. */
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  /** Where the nightly backups go, and the one before a migration. When absent, DATA_DIR/backups. */
  BACKUP_DIR: z
    .string()
    .transform((folder) => path.resolve(folder))
    .default(''),
  /** Off for data that is thrown away, or that is backed up by other means. */
  NIGHTLY_BACKUP: z.enum(['on', 'off']).default('on'),
  /** A replica set to use in place of the server's own database. */
  MONGODB_URI: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb://')
    .optional(),
  /** When absent, mail is written to DATA_DIR/mail. */
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Forecourt <forecourt@localhost>'),
  /** Signs tokens and encrypts stored secrets. When absent, made at first start and kept in DATA_DIR. */
  APP_SECRET: z.string().min(32).default(''),
  /** The operator's own privacy policy. When absent, /privacy says what the server stores. */
  PRIVACY_URL: z.url({ protocol: /^https?$/ }).default(''),
  DEFAULT_PLAN: z.enum(PLANS).default('pro'),
  /** How many proxies stand in front of the server. */
  TRUST_PROXY: z
    .preprocess((value) => ({ true: 1, false: 0 })[String(value)] ?? value, z.coerce.number().int().min(0))
    .default(0),
  /** Multiplies every rate limit. */
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  /** Hosts, separated by commas, that a connector may be on although they are private or plain http. */
  CONNECTOR_ALLOW_HOSTS: z
    .string()
    .default('')
    .transform((hosts) =>
      hosts
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    ),
})

export type Settings = z.output<typeof schema>
export type Variables = Record<string, string | undefined>

/** A fault in how the server is set up, whose message is all that the operator needs. */
export class SetupError extends Error {}

/** The settings in force. Start-up fills in `PUBLIC_URL` and `APP_SECRET` when they are absent. */
export const settings: Settings = schema.parse({})

/** Validates environment variables and puts them in force; an empty one counts as absent. */
export const loadSettings = (variables: Variables): void => {
  const result = schema.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)))
  if (!result.success) {
    throw new SetupError(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'))
  }
  Object.assign(settings, result.data)
}

/** A path under `DATA_DIR`. */
export const dataPath = (...parts: string[]): string => path.join(settings.DATA_DIR, ...parts)
