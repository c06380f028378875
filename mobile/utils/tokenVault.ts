import * as SecureStore from 'expo-secure-store'

const KEY = 'forecourt.refresh'
/**
 * An upload may outlast the screen's lock, behind which iOS's default refuses the token.
 * A backup must not carry it to another phone.
 */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The stored refresh token. */
export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS)

/** Stores the refresh token, or forgets it. */
export const writeToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY)
