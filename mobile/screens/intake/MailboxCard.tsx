import { type Mailbox, mailboxApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Card, Pill, QueryView, Row, Section, Stack, Text } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'
import MailboxSheet from './MailboxSheet'
import OtherMailLink from './OtherMailLink'

const StatePill = ({ state, last_error }: Mailbox): ReactElement => {
  if (state === 'error') {
    return <Pill tone="danger" label={t('intake.stopped')} />
  }
  return last_error ? (
    <Pill tone="warning" label={t('intake.retrying')} />
  ) : (
    <Pill tone="success" label={t('intake.connected')} />
  )
}

const Connected = ({ mailbox, onEdit }: { mailbox: Mailbox; onEdit: () => void }): ReactElement => {
  const format = useFormat()
  const check = useWrite(mailboxApi.check, { success: t('intake.reading') })
  const disconnect = useWrite(mailboxApi.disconnect)
  const isStopped = mailbox.state === 'error'
  const askToDisconnect = async (): Promise<void> => {
    const question = { title: t('intake.disconnectTitle'), message: t('intake.disconnectHint') }
    if (await confirm({ ...question, action: t('intake.disconnect'), danger: true })) {
      disconnect.mutate({})
    }
  }
  return (
    <Card>
      <Row>
        <Stack flex gap="none">
          <Text variant="strong" numberOfLines={1}>
            {mailbox.user}
          </Text>
          <Text variant="caption">
            {t('intake.lastRead', { folder: mailbox.folder, when: format.ago(mailbox.checked_at) })}
          </Text>
        </Stack>
        <StatePill {...mailbox} />
      </Row>
      {mailbox.last_error !== null && <Banner tone={isStopped ? 'danger' : 'warning'} message={mailbox.last_error} />}
      <Row wrap>
        <Button
          small
          variant={isStopped ? 'primary' : 'secondary'}
          label={t(isStopped ? 'intake.reconnect' : 'intake.change')}
          onPress={onEdit}
        />
        <Button
          small
          variant="secondary"
          label={t('intake.readNow')}
          loading={check.isPending}
          onPress={() => check.mutate({})}
        />
        <Button
          small
          variant="text"
          label={t('intake.disconnect')}
          loading={disconnect.isPending}
          onPress={askToDisconnect}
        />
      </Row>
    </Card>
  )
}

/** The mailbox that leads are read from, or the offer to connect one. */
const MailboxCard = (): ReactElement => {
  const status = useRead(mailboxApi.read)
  const [editing, setEditing] = useState(false)
  const edit = (): void => setEditing(true)
  return (
    <Section title={t('intake.mailbox')}>
      <QueryView query={status}>
        {({ mailbox, other_mail_count }) => (
          <>
            {mailbox ? (
              <Connected mailbox={mailbox} onEdit={edit} />
            ) : (
              <Card>
                <Text variant="caption">{t('intake.mailboxAbout')}</Text>
                <Button icon="email-outline" label={t('intake.connect')} onPress={edit} />
              </Card>
            )}
            {(mailbox !== null || other_mail_count > 0) && <OtherMailLink total={other_mail_count} />}
            {editing && <MailboxSheet mailbox={mailbox} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryView>
    </Section>
  )
}

export default MailboxCard
