import * as SecureStore from 'expo-secure-store'

const KEY = 'forecourt.refresh'

/** The stored refresh token. */
export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY)

/** Stores the refresh token, or forgets it. */
export const writeToken = (token: string | null): Promise<void> => (token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY))
