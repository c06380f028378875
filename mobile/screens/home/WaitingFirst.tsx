import type { Page, Waiting } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Section } from '@/components/kit'
import { t } from '@/lang/i18n'
import WaitingRow from '../waiting/WaitingRow'

/** The latest customers to start waiting for an answer. */
const WaitingFirst = ({ items, next_cursor }: Page<Waiting>): ReactElement => {
  const navigation = useNavigation()
  return (
    <Section title={t('answers.waitingForAnswer')} testID="waiting-first">
      <Card flush>
        {items.map((waiting) => (
          <WaitingRow key={waiting.id} waiting={waiting} />
        ))}
        {next_cursor !== null && (
          <ListRow title={t('answers.moreWaiting')} onPress={() => navigation.navigate('Waiting')} />
        )}
      </Card>
    </Section>
  )
}

export default WaitingFirst
