import { type Lead, leadApi, opportunityApi } from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { ListRow, Sheet } from '@/components/kit'
import { useBusy } from '@/hooks/useBusy'
import { SALE_AREAS } from '@/hooks/useSale'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { refresh } from '@/services/cache'
import { useIsOwner } from '@/stores/session'
import { toast } from '@/utils/toast'

interface Props {
  /** Won or lost. */
  lead: Lead
  to: Stage
  /** Goes on with the move. After an undone sale, `lead` is in the stage that it reopened in. */
  onAnswer: (lead: Lead, reopen?: boolean) => void
  onClose: () => void
}

/**
 * Asks whether a move out of Won or Lost corrects a slip, which changes that month's figures, or is a new opportunity.
 */
const LeaveClosedSheet = ({ lead, to, onAnswer, onClose }: Props): ReactElement => {
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const params = { id: lead.id }

  const { busy: undoing, press: undoSale } = useBusy(async () => {
    const { items } = await call(opportunityApi.purchases, { params })
    const [sale, ...others] = items.filter(({ opportunity_id }) => opportunity_id === lead.opportunity_id)
    if (others.length > 0) {
      onClose()
      toast(t('leads.chooseSaleToUndo'))
      navigation.navigate('Lead', params)
      return
    }
    // With no sale left, a colleague has undone it, or an earlier tap did and its answer was lost.
    if (sale?.sale_id) {
      await call(opportunityApi.undoSale, { params: { id: sale.sale_id } })
    }
    const reopened = await call(leadApi.read, { params })
    void refresh(...SALE_AREAS)
    onAnswer(reopened)
  })

  const isWon = lead.stage === 'won'

  return (
    <Sheet visible flush title={t(isWon ? 'leads.leaveWon' : 'leads.leaveLost', { name: lead.name })} onClose={onClose}>
      {to !== 'lost' && (
        <ListRow
          icon="plus-circle-outline"
          title={t('leads.newOpportunity')}
          subtitle={t(isWon ? 'leads.saleStays' : 'leads.lossStays')}
          disabled={undoing}
          onPress={() => onAnswer(lead, false)}
        />
      )}
      {isWon ? (
        <ListRow
          danger
          icon="undo"
          title={t('leads.slipUndoSale')}
          subtitle={t(isOwner ? 'leads.slipUndoSaleHint' : 'leads.onlyOwnerUndoes')}
          disabled={undoing || !isOwner}
          onPress={undoSale}
        />
      ) : (
        <ListRow
          icon="undo"
          title={t('leads.slipReopen')}
          subtitle={t('leads.slipReopenHint')}
          onPress={() => onAnswer(lead, true)}
        />
      )}
    </Sheet>
  )
}

export default LeaveClosedSheet
