const KEY = 'forecourt.refresh'

/** The stored refresh token. */
export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY)

/** Stores the refresh token, or forgets it. */
export const writeToken = async (token: string | null): Promise<void> =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY)
