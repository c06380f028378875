import { type Lead, leadApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { OptionSheet } from '@/components/kit'
import { useLeadWrite } from '@/hooks/useLead'
import { useMembers } from '@/hooks/useMembers'
import { t } from '@/lang/i18n'
import { useVisibleSellers } from '@/screens/leads/useVisibleSellers'
import { confirm } from '@/utils/confirm'
import { toast } from '@/utils/toast'

/** Gives a lead to another seller, after a warning to one who would then lose sight of it. */
const AssignSheet = ({ lead, ...sheet }: { lead: Lead; visible: boolean; onClose: () => void }): ReactElement => {
  const navigation = useNavigation()
  const visibleSellers = useVisibleSellers()
  const members = useMembers()
  const write = useLeadWrite(leadApi.change)

  const assign = async (id: string): Promise<void> => {
    const name = members.find((member) => member.id === id)?.name ?? ''
    const losesSight = !visibleSellers.some((seller) => seller.id === id)
    const question = {
      title: t('leads.handOverTitle', { name }),
      message: t('leads.handOverMessage'),
      action: t('leads.handOver'),
    }
    if (id === lead.assigned_member_id) {
      return
    }
    if (losesSight && !(await confirm(question))) {
      return
    }
    // This sheet unmounts once the lead is out of sight, and an onSuccess callback would then never run. The hook
    // has already shown any failure.
    const change = { params: { id: lead.id }, body: { assigned_member_id: id } }
    const assigned = await write.mutateAsync(change).catch(() => null)
    if (assigned) {
      toast(t('leads.assigned', { name }))
      if (losesSight) {
        navigation.goBack()
      }
    }
  }

  return (
    <OptionSheet
      {...sheet}
      title={t('leads.assign')}
      options={members.map(({ id, name }) => ({ value: id, label: name }))}
      value={lead.assigned_member_id}
      onChange={assign}
    />
  )
}

export default AssignSheet
