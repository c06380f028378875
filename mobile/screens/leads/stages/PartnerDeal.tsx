import { type Lead, partnershipApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Banner, QueryView, Sheet, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import WinSheet from '@/screens/partnerships/WinSheet'

interface Props {
  lead: Lead
  onClose: () => void
}

const openDealOf = ({ id }: Lead): { query: { lead_id: string; state: 'accepted' } } => ({
  query: { lead_id: id, state: 'accepted' },
})

/** Winning a partner's lead is winning its deal, which knows its car and its partner. Only the price is asked. */
export const PartnerWin = ({ lead, onClose }: Props): ReactElement => {
  const query = useRead(partnershipApi.list, openDealOf(lead), { fleeting: true })
  const deal = query.data?.items[0]
  return deal ? (
    <WinSheet deal={deal} onClose={onClose} />
  ) : (
    <Sheet visible title={lead.name} onClose={onClose}>
      <QueryView query={query}>{() => <Text>{t('partnerships.noDealToWin')}</Text>}</QueryView>
    </Sheet>
  )
}

/** Says that losing a partner's lead leaves its deal open, and leads to the deal. */
export const PartnerLoss = ({ lead, onClose }: Props): ReactElement | null => {
  const navigation = useNavigation()
  const deal = useRead(partnershipApi.list, openDealOf(lead), { fleeting: true }).data?.items[0]
  if (!deal) {
    return null
  }
  const openDeal = (): void => {
    onClose()
    navigation.navigate('Partnership', { id: deal.id })
  }
  return (
    <Banner
      message={t('partnerships.dealStaysOpen', { partner: deal.partner_name })}
      action={{ label: t('partnerships.openDeal'), onPress: openDeal }}
    />
  )
}
