import { type ReactElement, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { WebView } from 'react-native-webview'
import { colors } from '@/config/theme'
import { t } from '@/lang/i18n'
import { EmptyState, Spinner } from './kit'

export interface WebPageProps {
  source: { uri: string } | { html: string }
  title: string
}

/** A web page that fills its parent. */
const WebPage = ({ source, title }: WebPageProps): ReactElement => {
  const view = useRef<WebView>(null)
  const retry = { label: t('common.retry'), onPress: () => view.current?.reload() }
  return (
    <WebView
      ref={view}
      aria-label={title}
      source={source}
      // Android would otherwise enlarge a miniature's small print, and spoil its layout.
      minimumFontSize={1}
      textZoom={'html' in source ? 100 : undefined}
      startInLoadingState
      renderLoading={() => (
        <View style={styles.cover}>
          <Spinner />
        </View>
      )}
      renderError={() => (
        <View style={styles.cover}>
          <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} action={retry} />
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.page },
})

export default WebPage
