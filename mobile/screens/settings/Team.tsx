import { type Member, teamApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Avatar } from 'react-native-paper'
import { Button, Card, ListRow, PagedList, Pill, Row, Screen, Text } from '@/components/kit'
import { colors, space } from '@/config/theme'
import { usePages } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useIsOwner, useMember } from '@/stores/session'
import Invites from './Invites'
import InviteSheet from './InviteSheet'
import MemberSheet from './MemberSheet'

const initialsOf = (name: string): string =>
  name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase()

/** Who works here. An owner also invites, sets roles and removes. */
const Team = (): ReactElement => {
  const me = useMember()
  const isOwner = useIsOwner()
  const members = usePages(teamApi.list, { query: { limit: 100 } })
  const [inviting, setInviting] = useState(false)
  const [chosen, setChosen] = useState<Member>()
  const format = useFormat()
  const nameOf = (memberId: string): string => members.items.find(({ id }) => id === memberId)?.name ?? ''
  const alone = members.items.length === 1

  const row = (member: Member): ReactElement => (
    <Card flush>
      <ListRow
        left={
          <Avatar.Text
            aria-hidden
            size={40}
            label={initialsOf(member.name)}
            color={colors.accentText}
            style={{ backgroundColor: colors.tint }}
            labelStyle={{ fontSize: 15 }}
          />
        }
        title={member.id === me.id ? `${member.name} (${t('common.you').toLowerCase()})` : member.name}
        subtitle={member.email}
        onPress={isOwner && !alone ? () => setChosen(member) : undefined}
      >
        <Row wrap gap="xs" style={{ marginTop: space.xs }}>
          <Pill tone={member.role === 'owner' ? 'warning' : 'neutral'} label={t(`settings.${member.role}`)} />
          {member.role === 'seller' && member.see_all && <Pill tone="info" label={t('settings.seeAll')} />}
          {member.role === 'seller' && !member.in_rotation && <Pill label={t('teamwork.notInRotation')} />}
          {member.away && <Pill tone="info" label={t('teamwork.awayUntil', { day: format.day(member.away.until) })} />}
          {member.away && <Pill label={t('teamwork.covers', { name: nameOf(member.away.covered_by_id) })} />}
        </Row>
      </ListRow>
    </Card>
  )

  return (
    <Screen
      title={t('common.team')}
      width="form"
      scroll={false}
      footer={isOwner && <Button icon="account-plus" label={t('settings.invite')} onPress={() => setInviting(true)} />}
    >
      <PagedList
        query={members}
        renderItem={row}
        empty={null}
        footer={
          isOwner &&
          members.data && (
            <>
              {alone && <Text variant="caption">{t('settings.aloneHint')}</Text>}
              <Invites />
            </>
          )
        }
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(undefined)} />}
    </Screen>
  )
}

export default Team
