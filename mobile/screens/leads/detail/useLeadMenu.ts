import { appointmentApi, appraisalApi, type Lead, leadApi, reportApi } from '@forecourt/contract'
import { BACKUP_DAYS, isBeingWorked } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { Actions } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useLeadWrite } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import { confirm } from '@/utils/confirm'

/** What is behind a lead's three dots. */
export const useLeadMenu = (lead: Lead, open: { move: () => void; assign: () => void }): Actions => {
  const { id, name } = lead
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const isPartners = lead.source === 'partner'
  const change = useLeadWrite(leadApi.change)
  const erasure = useWrite(leadApi.erase, {
    success: t('leads.erased'),
    refreshes: [reportApi, appointmentApi, appraisalApi],
    onSuccess: () => navigation.goBack(),
  })

  const takeOut = async (): Promise<void> => {
    const question = {
      title: t('leads.takeOutTitle', { name }),
      message: t('leads.takeOutMessage'),
      action: t('leads.takeOut'),
    }
    if (await confirm(question)) {
      change.mutate({ params: { id }, body: { in_funnel: false } })
    }
  }

  const erase = async (): Promise<void> => {
    const question = {
      title: t('leads.eraseTitle', { name }),
      message: `${t('leads.eraseMessage')} ${t('account.backupsKeep', { days: BACKUP_DAYS })}`,
      action: t('leads.erase'),
      danger: true,
    }
    if (await confirm(question)) {
      erasure.mutate({ params: { id } })
    }
  }

  return [
    { icon: 'pencil', label: t('leads.edit'), onPress: () => navigation.navigate('LeadForm', { id }) },
    lead.in_funnel && { icon: 'swap-horizontal', label: t('leads.moveName', { name }), onPress: open.move },
    { icon: 'account-switch', label: t('leads.assign'), onPress: open.assign },
    !isPartners && {
      icon: 'call-merge',
      label: t('leads.merge'),
      onPress: () => navigation.navigate('LeadMerge', { id }),
    },
    isBeingWorked(lead) && !isPartners && { icon: 'filter-off-outline', label: t('leads.takeOut'), onPress: takeOut },
    {
      icon: lead.do_not_contact ? 'phone-check' : 'phone-off',
      label: t(lead.do_not_contact ? 'teamwork.allowContact' : 'teamwork.noContact'),
      onPress: () => change.mutate({ params: { id }, body: { do_not_contact: !lead.do_not_contact } }),
    },
    isOwner && { icon: 'trash-can-outline', label: t('leads.erase'), danger: true, onPress: erase },
  ]
}
