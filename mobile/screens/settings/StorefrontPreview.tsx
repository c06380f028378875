import type { ReactElement } from 'react'
import { EmptyState, Screen } from '@/components/kit'
import WebPage from '@/components/WebPage'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import { serverUrl, useBusiness } from '@/stores/session'
import { openLink, shareLink } from '@/utils/links'

/** The storefront as a customer sees it. */
const StorefrontPreview = (): ReactElement => {
  const { name, slug, storefront_url } = useBusiness()
  // The address that the app itself reaches, which the public one need not be.
  const url = `${serverUrl()}/s/${slug}`
  return (
    <Screen
      title={t('settings.preview')}
      width="full"
      scroll={false}
      actions={[
        { icon: 'open-in-new', label: t('settings.openInBrowser'), onPress: () => openLink(url) },
        { icon: 'share-variant', label: t('common.share'), onPress: () => shareLink(storefront_url, name) },
      ]}
    >
      {useOnline() ? (
        <WebPage source={{ uri: url }} title={t('common.storefront')} />
      ) : (
        <EmptyState icon="cloud-off-outline" title={t('common.offlineTitle')} message={t('common.needsConnection')} />
      )}
    </Screen>
  )
}

export default StorefrontPreview
