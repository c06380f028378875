import { type Partnership, partnershipApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Banner, Button, Row, Text } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'

/** An open request or deal, for the side that asked: whether its rate has changed, and the way out. */
const RequesterActions = ({ deal }: { deal: Partnership }): ReactElement => {
  const { number } = useFormat()
  const withdrawal = useWrite(partnershipApi.withdraw)
  const partner = deal.partner_name
  const rates = { asked: number(deal.requested_pct), percent: number(deal.commission_pct) }
  const withdraw = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('partnerships.withdrawTitle'),
      message: t('partnerships.withdrawMessage', { partner }),
      action: t('partnerships.withdraw'),
      danger: true,
    })
    if (agreed) {
      withdrawal.mutate({ params: { id: deal.id } })
    }
  }

  return (
    <>
      {deal.commission_pct !== deal.requested_pct && (
        <Banner tone="warning" message={t('partnerships.rateDiffers', rates)} />
      )}
      <Row justify="flex-end">
        {deal.state === 'requested' && (
          <Text variant="caption" flex>
            {`${t('partnerships.waitsForPartner', { partner })} ${t('partnerships.fixedAtAcceptance')}`}
          </Text>
        )}
        <Button
          small
          variant="dangerText"
          label={t('partnerships.withdraw')}
          loading={withdrawal.isPending}
          onPress={withdraw}
        />
      </Row>
    </>
  )
}

export default RequesterActions
