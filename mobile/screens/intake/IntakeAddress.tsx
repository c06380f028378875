import { intakeApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Card, QueryView, Section, Text } from '@/components/kit'
import { useRead, useWrite } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'
import AddressToCopy from '../channels/AddressToCopy'

/** The address to which web forms and other programs send leads. */
const IntakeAddress = (): ReactElement => {
  const address = useRead(intakeApi.address)
  const renew = useWrite(intakeApi.renew, { success: t('intake.renewed') })
  const askToRenew = async (): Promise<void> => {
    const action = t('intake.renew')
    if (await confirm({ title: action, message: t('intake.renewHint'), action, danger: true })) {
      renew.mutate({})
    }
  }
  return (
    <Section title={t('intake.webForms')}>
      <QueryView query={address}>
        {({ url }) => (
          <Card>
            <Text variant="caption">{t('intake.addressHint')}</Text>
            <AddressToCopy label={t('intake.address')} url={url} />
            <Button small variant="text" label={t('intake.renew')} loading={renew.isPending} onPress={askToRenew} />
          </Card>
        )}
      </QueryView>
    </Section>
  )
}

export default IntakeAddress
