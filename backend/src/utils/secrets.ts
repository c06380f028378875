import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto'
import { LRUCache } from 'lru-cache'
import { settings } from '@/config/env.config'

const NONCE_BYTES = 12
const TAG_BYTES = 16

/** A key of its own for each purpose, from the one secret. */
export const keyFor = (purpose: string): Buffer => createHmac('sha256', settings.APP_SECRET).update(purpose).digest()

/** An unguessable text that is safe in a URL. */
export const newToken = (): string => randomBytes(32).toString('base64url')

/** The form in which a token is stored and looked up. */
export const digest = (content: string | Buffer): string => createHash('sha256').update(content).digest('base64url')

/** Compares two secrets in constant time. */
export const sameSecret = (one: string, other: string): boolean =>
  timingSafeEqual(Buffer.from(digest(one)), Buffer.from(digest(other)))

// Speed target: signed-in lists. A list of Stories or appraisals signs an address for each of its pictures.
const signatures = new LRUCache<string, string, string>({
  maxSize: 500_000,
  sizeCalculation: (_proof, key) => key.length,
  memoMethod: (_key, _stale, { context }) =>
    createHmac('sha256', keyFor('signature')).update(context).digest('base64url'),
})

/** Proof that this server made a text. */
export const signature = (text: string): string => signatures.memo(`${settings.APP_SECRET} ${text}`, { context: text })

/** Encrypts a text for storage. */
export const seal = (text: string): string => {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv('aes-256-gcm', keyFor('seal'), nonce)
  const content = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()])
  return Buffer.concat([nonce, cipher.getAuthTag(), content]).toString('base64')
}

/** A text was sealed with an APP_SECRET that the server no longer has. */
export class SecretChangedError extends Error {
  constructor() {
    super('It was encrypted with another APP_SECRET')
  }
}

/** Reads what `seal` made. Throws a `SecretChangedError` when it was made with another APP_SECRET. */
export const unseal = (sealed: string): string => {
  const bytes = Buffer.from(sealed, 'base64')
  const decipher = createDecipheriv('aes-256-gcm', keyFor('seal'), bytes.subarray(0, NONCE_BYTES))
  decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES))
  try {
    return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)), decipher.final()]).toString('utf8')
  } catch {
    throw new SecretChangedError()
  }
}

/** Whether a text is the one that was sealed. Nothing matches what was sealed with another APP_SECRET. */
export const matchesSealed = (text: string, sealed: string): boolean => {
  try {
    return sameSecret(text, unseal(sealed))
  } catch {
    return false
  }
}
