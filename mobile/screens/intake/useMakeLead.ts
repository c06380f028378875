import { type Lead, leadApi, mailboxApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { useWrite } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

/**
 * Makes a lead of a message. The owner stays with the list, and the lead is a tap away. A form shows its own faults.
 */
export const useMakeLead = ({ inForm = false } = {}): ReturnType<typeof useWrite<typeof mailboxApi.makeLead>> => {
  const navigation = useNavigation()
  const announce = ({ id, name }: Lead): void =>
    toast(t('intake.madeLead', { name }), {
      label: t('intake.open'),
      onPress: () => navigation.navigate('Lead', { id }),
    })
  return useWrite(mailboxApi.makeLead, { once: true, refreshes: [leadApi], onSuccess: announce, onError: () => inForm })
}
