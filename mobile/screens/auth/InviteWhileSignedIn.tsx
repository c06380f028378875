import { type ReactElement, useEffect, useState } from 'react'
import { Banner, Button, Screen, Text } from '@/components/kit'
import { t } from '@/lang/i18n'
import * as SessionService from '@/services/SessionService'
import { usePendingInvite } from '@/stores/pendingInvite'
import { currentMemberId, useBusiness, useIsOwner, useMember } from '@/stores/session'
import DeleteAccountSheet from '../account/DeleteAccountSheet'

/** Explains why an invite cannot be accepted from another account, and offers the two ways on. */
const InviteWhileSignedIn = ({ code }: { code: string }): ReactElement => {
  const { email } = useMember()
  const business = useBusiness().name
  const [deleting, setDeleting] = useState(false)

  useEffect(() => {
    usePendingInvite.setState({ code })
    return () => {
      // Someone who leaves this screen still signed in has passed the invite over.
      if (currentMemberId()) {
        usePendingInvite.setState({ code: undefined })
      }
    }
  }, [code])

  return (
    <Screen title={t('auth.joinTitle')} width="form">
      <Banner title={t('auth.alreadyIn', { business })} message={t('auth.oneTeam', { email })} />
      <Text>{t('auth.inviteForOther')}</Text>
      <Button icon="logout" label={t('auth.signOutToJoin')} onPress={SessionService.signOut} />
      <Text>{t(useIsOwner() ? 'auth.madeByMistake' : 'auth.movingTeams', { business })}</Text>
      <Button variant="dangerText" label={t('account.delete')} onPress={() => setDeleting(true)} />
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  )
}

export default InviteWhileSignedIn
