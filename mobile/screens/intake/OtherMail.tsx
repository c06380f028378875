import { mailboxApi, OTHER_MAIL_DAYS, type OtherMail as Mail } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { PagedList, Screen, Text } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import OtherMailCard from './OtherMailCard'
import OtherMailSheet from './OtherMailSheet'

/** The owners' list of mail that held no ADF lead. */
const OtherMail = (): ReactElement => {
  const mail = usePages(mailboxApi.otherMail)
  const [opened, setOpened] = useState<Mail>()
  const hint = t('intake.otherMailHint', { days: OTHER_MAIL_DAYS })
  return (
    <Screen title={t('intake.otherMail')} width="form" scroll={false}>
      <PagedList
        query={mail}
        header={mail.items.length > 0 && <Text variant="caption">{hint}</Text>}
        renderItem={(item) => <OtherMailCard mail={item} onOpen={setOpened} />}
        empty={{ icon: 'email-check-outline', title: t('intake.noOtherMail'), message: hint }}
      />
      {opened && <OtherMailSheet mail={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  )
}

export default OtherMail
