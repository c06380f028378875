import { accountRemovalSchema, type Member } from '@forecourt/contract'
import { BACKUP_DAYS } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Banner, Button, FormError, NeedsConnection, Sheet, Spinner, Text, TextField } from '@/components/kit'
import { useMembers } from '@/hooks/useMembers'
import { useOnline } from '@/hooks/useOnline'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as AccountService from '@/services/AccountService'
import { useBusiness, useMember } from '@/stores/session'
import { confirm } from '@/utils/confirm'
import { toast } from '@/utils/toast'

interface Props {
  onClose: () => void
}

const BusinessWarning = ({ colleagues }: { colleagues: number }): ReactElement => (
  <>
    <Banner
      tone="danger"
      title={t('account.businessGoesTitle', { business: useBusiness().name })}
      message={t('account.businessGoes')}
    />
    {colleagues > 0 && <Text>{t('account.teamGoes', { count: colleagues })}</Text>}
    <Text>{t('account.beforeDeleting')}</Text>
  </>
)

const DeletionForm = ({ team, onClose }: Props & { team: Member[] }): ReactElement => {
  const me = useMember()
  const business = useBusiness().name
  const successor = team.find(({ id, role }) => role === 'owner' && id !== me.id)
  const { control, submit, formState } = useZodForm(accountRemovalSchema, { defaultValues: { current_password: '' } })

  const confirmBusiness = (): Promise<boolean> =>
    confirm({
      title: t('account.deleteBusinessTitle', { business }),
      message: t('account.cannotUndo'),
      action: t('account.deleteForGood'),
      danger: true,
    })
  const remove = submit(async ({ current_password }) => {
    if (successor || (await confirmBusiness())) {
      await AccountService.deleteAccount({ current_password, delete_business: !successor })
      toast(t('account.deleted'))
    }
  })

  return (
    <Sheet
      visible
      title={t('account.delete')}
      onClose={onClose}
      footer={
        <>
          <FormError control={control} />
          <Button
            variant="danger"
            label={t(successor ? 'account.delete' : 'account.deleteBusiness')}
            loading={formState.isSubmitting}
            onPress={remove}
          />
        </>
      }
    >
      {successor ? (
        <Text>{t('account.workStays', { business, name: successor.name })}</Text>
      ) : (
        <BusinessWarning colleagues={team.length - 1} />
      )}
      <Text variant="caption">{t('account.backupsKeep', { days: BACKUP_DAYS })}</Text>
      <TextField control={control} name="current_password" kind="password" label={t('account.yourPassword')} />
    </Sheet>
  )
}

/** Deletes one's own account, after saying what goes with it. That depends on the team, so it waits for the team. */
const DeleteAccountSheet = ({ onClose }: Props): ReactElement => {
  const team = useMembers()
  const online = useOnline()
  if (team.length > 0) {
    return <DeletionForm team={team} onClose={onClose} />
  }
  return (
    <Sheet visible title={t('account.delete')} onClose={onClose}>
      {online ? <Spinner /> : <NeedsConnection message={t('common.needsConnection')} />}
    </Sheet>
  )
}

export default DeleteAccountSheet
