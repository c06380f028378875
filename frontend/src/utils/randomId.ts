/**
 * An unguessable name. `crypto.randomUUID` exists only over https, and a showroom's own network is often plain http.
 */
export const randomId = (): string =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('')
