import { type Invite, teamApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, IconButton, ListRow, QueryView, Section, Text } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { shareLink } from '@/utils/links'

/** The invites not yet accepted, each with its code to pass on. */
const Invites = (): ReactElement => {
  const business = useBusiness()
  const format = useFormat()
  const invites = useRead(teamApi.invites, { query: { limit: 100 } })
  const withdrawal = useWrite(teamApi.withdrawInvite)

  const share = ({ code }: Invite): Promise<void> =>
    shareLink(
      business.storefront_url.replace(/\/s\/[^/]+$/, `/app/join?code=${code}`),
      t('settings.inviteText', { business: business.name, code }),
    )
  const withdraw = async ({ id, email }: Invite): Promise<void> => {
    const action = t('settings.withdraw')
    if (
      await confirm({
        title: action,
        message: t('settings.withdrawMessage', { email }),
        action,
        cancel: t('settings.keepInvite'),
        danger: true,
      })
    ) {
      withdrawal.mutate({ params: { id } })
    }
  }
  const row = (invite: Invite): ReactElement => (
    <ListRow
      key={invite.id}
      title={invite.email}
      subtitle={t('settings.inviteUntil', {
        role: t(`settings.${invite.role}`),
        day: format.instant(invite.expires_at, 'day'),
      })}
      right={
        <>
          <IconButton
            icon="share-variant"
            label={t('settings.shareInvite', { email: invite.email })}
            onPress={() => share(invite)}
          />
          <IconButton
            variant="plain"
            icon="close"
            label={t('settings.withdrawInvite', { email: invite.email })}
            onPress={() => withdraw(invite)}
          />
        </>
      }
    >
      <Text variant="heading" color="accentText" selectable testID="invite-code" style={{ letterSpacing: 1 }}>
        {invite.code}
      </Text>
    </ListRow>
  )

  return (
    <QueryView query={invites}>
      {({ items }) =>
        items.length > 0 && (
          <Section title={t('settings.invites')}>
            <Card flush>{items.map(row)}</Card>
          </Section>
        )
      }
    </QueryView>
  )
}

export default Invites
