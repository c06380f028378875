import { mailboxApi, type OtherMail } from '@forecourt/contract'
import { formatPhone } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Button, Card, Row, Stack, Text, Touchable } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useMakeLead } from './useMakeLead'

/**
 * A message, who it seems to be from, and the two ways to sort it.
 * Without a phone or e-mail, making a lead opens it first.
 */
const OtherMailCard = ({ mail, onOpen }: { mail: OtherMail; onOpen: (mail: OtherMail) => void }): ReactElement => {
  const format = useFormat()
  const makeLead = useMakeLead()
  const dismiss = useWrite(mailboxApi.dismiss)
  const params = { id: mail.id }
  const isReachable = mail.phone !== null || mail.email !== null
  const found = new Set([mail.name, mail.phone && formatPhone(mail.phone), mail.email].filter(Boolean))
  return (
    <Card>
      <Touchable onPress={() => onOpen(mail)}>
        <Stack gap="xs">
          <Text variant="caption" numberOfLines={1}>
            {[mail.sender, format.ago(mail.created_at)].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="strong" numberOfLines={1}>
            {mail.subject || t('intake.noSubject')}
          </Text>
          <Text numberOfLines={2}>{mail.body.replace(/\s+/g, ' ')}</Text>
          <Text variant="label">{isReachable ? [...found].join(' · ') : t('intake.noContact')}</Text>
        </Stack>
      </Touchable>
      <Row>
        <Button
          flex
          small
          variant="secondary"
          label={t('intake.dismiss')}
          loading={dismiss.isPending}
          onPress={() => dismiss.mutate({ params })}
        />
        <Button
          flex
          small
          variant="tonal"
          label={t('intake.makeLead')}
          loading={makeLead.isPending}
          onPress={() => (isReachable ? makeLead.mutate({ params, body: {} }) : onOpen(mail))}
        />
      </Row>
    </Card>
  )
}

export default OtherMailCard
