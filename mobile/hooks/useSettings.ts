import { businessApi, teamApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import { useSession } from '@/stores/session'
import { useWrite } from './useApi'

/** Changes the business, and with it what `useBusiness` gives. */
export const useBusinessChange = (): ReturnType<typeof useWrite<typeof businessApi.change>> =>
  useWrite(businessApi.change, {
    success: t('common.saved'),
    onSuccess: (business) => useSession.setState({ business }),
  })

/** Changes one's own name or mail settings, and with them what `useMember` gives. */
export const useProfileChange = (): ReturnType<typeof useWrite<typeof teamApi.changeMe>> =>
  useWrite(teamApi.changeMe, { onSuccess: (member) => useSession.setState({ member }) })
