import { type Business, businessSchema, type Member, memberSchema } from '@forecourt/contract'
import { type Language, LANGUAGES } from '@forecourt/rules'
import { replaceEqualDeep } from '@tanstack/react-query'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { DEFAULT_SERVER } from '@/config/env.config'
import { deviceLanguages } from '@/utils/deviceLanguages'
import { addMissingFields } from '@/utils/olderShapes'
import { deviceStorage } from './deviceStorage'

interface SessionState {
  signedIn: boolean
  /** Both outlast a sign-out in memory, so that screens on their way out can still draw. */
  member: Member | null
  business: Business | null
  /** The server ended the sign-in, which Sign in then explains. */
  expired: boolean
  typedServer: string | null
  chosenLanguage: Language | null
}

/** An older version's sign-in stays valid. The server's next answer fills in what its member and business lack. */
const upgraded = (stored: SessionState): SessionState => {
  if (stored.member && stored.business) {
    addMissingFields(memberSchema, stored.member)
    addMissingFields(businessSchema, stored.business)
  }
  return stored
}

/** Who is signed in, and where. It is stored so that the app opens offline; tokens are not part of it. */
export const useSession = create<SessionState>()(
  persist(
    (): SessionState => ({
      signedIn: false,
      member: null,
      business: null,
      expired: false,
      typedServer: null,
      chosenLanguage: null,
    }),
    {
      name: 'forecourt.session',
      storage: deviceStorage(),
      version: 2,
      migrate: (stored) => upgraded(stored as SessionState),
      partialize: (state) => (state.signedIn ? state : { ...state, member: null, business: null }),
    },
  ),
)

/** Notes who is signed in. An unchanged member or business keeps its object, so that no screen redraws for nothing. */
export const setSignedIn = (member: Member, business: Business): void => {
  useSession.setState((held) => replaceEqualDeep(held, { ...held, signedIn: true, expired: false, member, business }))
}

const deviceLanguage =
  deviceLanguages()
    .map((languageCode) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean) ?? 'en'

/** The language that the app speaks. */
export const currentLanguage = (): Language => useSession.getState().chosenLanguage ?? deviceLanguage

/** The server's address, without a closing slash. */
export const serverUrl = (): string => useSession.getState().typedServer ?? DEFAULT_SERVER

/** The id of whoever is signed in now. */
export const currentMemberId = (): string | undefined => {
  const { signedIn, member } = useSession.getState()
  return signedIn ? member?.id : undefined
}

const known = <Value>(value: Value | null): Value => {
  if (!value) {
    throw new Error('Nobody is signed in')
  }
  return value
}

/** The signed-in business, for code outside components. */
export const currentBusiness = (): Business => known(useSession.getState().business)

/** The signed-in member. */
export const useMember = (): Member => known(useSession((state) => state.member))

/** The signed-in member's business. */
export const useBusiness = (): Business => known(useSession((state) => state.business))

/** Whether the signed-in member is an owner. */
export const useIsOwner = (): boolean => useSession((state) => state.member?.role === 'owner')

/** The language that the app speaks. */
export const useLanguage = (): Language => useSession(currentLanguage)
