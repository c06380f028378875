import { partnershipApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { type Actions, Card, QueryView, Screen, Text, useKeyboardShown } from '@/components/kit'
import Thread from '@/components/Thread'
import { space } from '@/config/theme'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useBusiness } from '@/stores/session'
import DealActions from './DealActions'
import DealSummary from './DealSummary'

/**
 * One request or deal, above the chat between its two businesses. It shrinks while the keyboard is open, to leave
 * room for the chat.
 */
const Partnership = ({
  navigation,
  route: {
    params: { id },
  },
}: ScreenProps<'Partnership'>): ReactElement => {
  const business = useBusiness()
  const typing = useKeyboardShown()
  const query = useRead(partnershipApi.read, { params: { id } })
  const { lead_id, vehicle_id, owner_business_id, partner_name } = query.data ?? {}
  const actions: Actions = [
    !!lead_id && {
      icon: 'account-outline',
      label: t('agenda.openLead'),
      onPress: () => navigation.navigate('Lead', { id: lead_id }),
    },
    !!vehicle_id &&
      owner_business_id === business.id && {
        icon: 'car-side',
        label: t('partnerships.openCar'),
        onPress: () => navigation.navigate('Vehicle', { id: vehicle_id }),
      },
  ]

  return (
    <Screen title={partner_name ?? t('partnerships.title')} width="form" scroll={false} actions={actions}>
      <QueryView query={query}>
        {(deal) => (
          <>
            <Card style={{ margin: space.md, marginBottom: 0 }}>
              {typing ? (
                <Text variant="strong" numberOfLines={1}>
                  {deal.vehicle.title}
                </Text>
              ) : (
                <DealSummary deal={deal} />
              )}
              <DealActions deal={deal} />
            </Card>
            <Thread kind="partnership" id={id} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default Partnership
