import { type Member, teamApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, SelectField, Sheet, SwitchField, Text } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useMembers } from '@/hooks/useMembers'
import { t } from '@/lang/i18n'
import * as SessionService from '@/services/SessionService'
import { useMember } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import AwayFields from './AwayFields'
import RoleField from './RoleField'

interface Props {
  member: Member
  onClose: () => void
}

const Removal = ({ member, onClose }: Props): ReactElement => {
  const me = useMember()
  const others = useMembers().filter(({ id }) => id !== member.id)
  const [successor, setSuccessor] = useState(member.id === me.id ? others[0]?.id : me.id)
  const removal = useWrite(teamApi.remove, {
    success: t('settings.removed', { name: member.name }),
    onSuccess: onClose,
  })
  const remove = (): void => removal.mutate({ params: { id: member.id }, query: { successor_id: successor } })
  return (
    <Sheet
      visible
      title={t('settings.removeTitle', { name: member.name })}
      onClose={onClose}
      footer={
        <Button variant="danger" label={t('settings.removeMember')} loading={removal.isPending} onPress={remove} />
      }
    >
      <Text>{t('settings.removeMessage')}</Text>
      <SelectField
        label={t('settings.successor')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={successor}
        onChange={setSuccessor}
      />
    </Sheet>
  )
}

/** An owner's controls over one member: role, see all, rotation, absence, remove. */
const MemberSheet = ({ member, onClose }: Props): ReactElement => {
  const isMe = useMember().id === member.id
  const [edited, setEdited] = useState<Partial<Pick<Member, 'role' | 'see_all' | 'in_rotation' | 'away'>>>({})
  const { role, see_all: seeAll, in_rotation: inRotation, away } = { ...member, ...edited }
  const [removing, setRemoving] = useState(false)
  const change = useWrite(teamApi.change, {
    success: t('common.saved'),
    onSuccess: () => {
      onClose()
      void SessionService.sync()
    },
  })
  const save = async (): Promise<void> => {
    const stepsDown = isMe && role !== member.role
    if (
      !stepsDown ||
      (await confirm({
        title: t('settings.stepDownTitle'),
        message: t('settings.stepDownMessage'),
        action: t('settings.stepDown'),
        danger: true,
      }))
    ) {
      change.mutate({ params: { id: member.id }, body: edited })
    }
  }

  if (removing) {
    return <Removal member={member} onClose={onClose} />
  }
  const changed =
    role !== member.role || seeAll !== member.see_all || inRotation !== member.in_rotation || away !== member.away
  const buttons = (
    <>
      <Button label={t('common.save')} disabled={!changed} loading={change.isPending} onPress={save} />
      <Button small variant="dangerText" label={t('settings.removeMember')} onPress={() => setRemoving(true)} />
    </>
  )
  return (
    <Sheet visible title={member.name} unsaved={changed} onClose={onClose} footer={buttons}>
      <RoleField value={role} onChange={(chosen) => setEdited({ ...edited, role: chosen })} />
      {role === 'seller' && (
        <SwitchField
          label={t('settings.seeAll')}
          hint={t('settings.seeAllHint')}
          value={seeAll}
          onChange={(see_all) => setEdited({ ...edited, see_all })}
        />
      )}
      {role === 'seller' && (
        <SwitchField
          label={t('teamwork.inRotation')}
          value={inRotation}
          onChange={(in_rotation) => setEdited({ ...edited, in_rotation })}
        />
      )}
      <AwayFields member={member} value={away} onChange={(chosen) => setEdited({ ...edited, away: chosen })} />
    </Sheet>
  )
}

export default MemberSheet
