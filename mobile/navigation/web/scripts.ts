import type { ComponentType } from 'react'
import { create } from 'zustand'
import { setTexts } from '@/lang/i18n'
import SignIn from '@/screens/auth/SignIn'
import { useSession } from '@/stores/session'
import { SCREEN_FILES } from '../screenFiles'
import type { ScreenName } from '../types'
import type * as MemberScript from './memberScript'
import { keepForOffline } from './offline'

interface Scripts {
  members?: typeof MemberScript
  screens: Partial<Record<ScreenName, ComponentType>>
  /** Some script has failed to come, and none has come since. */
  failed: boolean
}

const RETRY_PAUSE = 1500

/** The code that has come so far. The first script holds only Sign in. */
export const useScripts = create<Scripts>(() => ({ screens: { SignIn: SignIn as ComponentType }, failed: false }))

/** Tries until a script comes, so that a screen that waits for it draws by itself when the signal is back. */
const fetchScript = async <Script>(load: () => Script | Promise<Script>): Promise<Script> => {
  try {
    return await load()
  } catch {
    useScripts.setState({ failed: true })
    await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE))
    const script = await fetchScript(load)
    useScripts.setState({ failed: false })
    return script
  }
}

/** Makes work run only the first time that it is asked for. */
const once = (work: () => Promise<void>): (() => Promise<void>) => {
  let started: Promise<void> | undefined
  return () => (started ??= work())
}

const fetchMemberScript = once(async (): Promise<void> => {
  const members = await fetchScript(() => import('./memberScript'))
  setTexts(members.catalogue)
  useScripts.setState({ members })
})

/** Fetches a screen's script beside the members' script, which has its texts. */
export const fetchScreen = async (name: ScreenName): Promise<void> => {
  const [file] = await Promise.all([fetchScript(SCREEN_FILES[name]), fetchMemberScript()])
  useScripts.setState(({ screens }) => ({ screens: { ...screens, [name]: file.default } }))
}

/**
 * Fetches every screen ahead, once, so that each opens at a tap, and offline.
 * Home goes first, to follow Sign in quickly.
 */
export const fetchEveryScreen = once(async (): Promise<void> => {
  await fetchScreen('Home')
  await Promise.all((Object.keys(SCREEN_FILES) as ScreenName[]).map(fetchScreen))
  performance.mark('every screen fetched')
  await keepForOffline()
})

// A member's start asks for their script at once, so that it comes while React first draws.
useSession.persist.onFinishHydration(({ signedIn }) => signedIn && void fetchMemberScript())
