/* eslint-disable @typescript-eslint/no-require-imports -- a screen's code runs only when it is first opened */
import { type ComponentType, createElement, type ReactElement, useEffect } from 'react'
import { create } from 'zustand'
import { EmptyState, Screen, Spinner } from '@/components/kit'
import { t } from '@/lang/i18n'
import { http } from '@/services/http'
import { toastError } from '@/utils/toast'
import type { SCREEN_FILES } from './screenFiles'
import type { ScreenName } from './types'

type Files = Partial<typeof SCREEN_FILES>

const PAUSE = 1500

/** The first script holds the screens that the app starts on. The others are one file, since Expo loads what two would share up front. */
const useScripts = create<{ files: Files; state?: 'asked' | 'failed' }>(() => ({
  files: { Home: () => require('@/screens/home/Home'), SignIn: () => require('@/screens/auth/SignIn') },
}))

const fetchTheRest = (): void => {
  import('./screenFiles').then(
    ({ SCREEN_FILES: files }) => {
      useScripts.setState({ files })
      // The board's libraries are slow to start, so that is done before its tab is tapped.
      setTimeout(files.Leads, PAUSE)
    },
    () => {
      useScripts.setState({ state: 'failed' })
      setTimeout(fetchTheRest, PAUSE)
    },
  )
}

/** After a release the old script is gone, and a reload gets the new one. Offline, a reload would show no app at all. */
const reload = (): Promise<void> => http.head(window.location.href).then(() => window.location.reload(), toastError)

const Missing = (): ReactElement =>
  useScripts(({ state }) => state === 'failed') ? (
    <Screen title={t('common.loadFailed')}>
      <EmptyState
        icon="cloud-off-outline"
        title={t('common.needsConnection')}
        action={{ label: t('common.retry'), onPress: reload }}
      />
    </Screen>
  ) : (
    <Screen title={t('common.loading')}>
      <Spinner />
    </Screen>
  )

/** Whichever screen draws first fetches the rest, so that every one of them opens offline. */
const FetchedScreen = (props: { route: { name: ScreenName } }): ReactElement => {
  const component = useScripts(({ files }) => files[props.route.name]?.().default)
  useEffect(() => {
    if (!useScripts.getState().state) {
      useScripts.setState({ state: 'asked' })
      fetchTheRest()
    }
  }, [])
  return component ? createElement(component as ComponentType<object>, props) : <Missing />
}

/** What draws a screen. */
export const componentOf = (): typeof FetchedScreen => FetchedScreen
