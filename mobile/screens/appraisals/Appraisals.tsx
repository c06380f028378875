import { type Appraisal, APPRAISAL_STATES, appraisalApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Choices, PagedList, Screen } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import { shareLink } from '@/utils/links'
import AppraisalCard from './AppraisalCard'

/** The cars that customers offer to sell or trade in. */
const Appraisals = (): ReactElement => {
  const { storefront_url } = useBusiness()
  const [state, setState] = useState<Appraisal['state']>()
  const appraisals = usePages(appraisalApi.list, { query: { state } })
  const states = [
    { value: undefined, label: t('common.all') },
    ...APPRAISAL_STATES.map((value) => ({ value, label: t(`appraisals.${value}`) })),
  ]
  const share = {
    icon: 'share-variant',
    label: t('appraisals.shareStorefront'),
    onPress: () => shareLink(storefront_url),
  } as const

  return (
    <Screen title={t('common.appraisals')} scroll={false}>
      <PagedList
        query={appraisals}
        columnWidth={380}
        header={
          <Choices label={t('appraisals.state')} layout="scroll" options={states} value={state} onChange={setState} />
        }
        renderItem={(appraisal) => <AppraisalCard appraisal={appraisal} />}
        empty={
          state
            ? { icon: 'magnify', title: t('common.noMatches') }
            : {
                icon: 'car-search-outline',
                title: t('appraisals.empty'),
                message: t('appraisals.emptyHint'),
                action: share,
              }
        }
      />
    </Screen>
  )
}

export default Appraisals
