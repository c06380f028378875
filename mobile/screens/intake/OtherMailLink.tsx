import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow } from '@/components/kit'
import { t } from '@/lang/i18n'

/** Leads to the mail that waits to be sorted. */
const OtherMailLink = ({ total }: { total: number }): ReactElement => {
  const navigation = useNavigation()
  return (
    <Card flush>
      <ListRow
        icon="email-outline"
        title={t('intake.otherMailCount', { total })}
        onPress={() => navigation.navigate('OtherMail')}
      />
    </Card>
  )
}

export default OtherMailLink
