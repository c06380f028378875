import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import Button from './Button'

/** Loads the next page of a short list inside a screen. Nothing after the last. */
const ShowMore = ({ query }: { query: { hasNextPage: boolean; fetchNextPage: () => unknown } }): ReactElement | false =>
  query.hasNextPage && (
    <Button small variant="text" label={t('common.showMore')} onPress={() => query.fetchNextPage()} />
  )

export default ShowMore
