import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow, Pill, Row } from '@/components/kit'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import { leadOutbox } from '@/services/leadOutbox'
import { contactOf } from '@/utils/leadText'

/** The leads that were added on this device and that the server does not have yet. */
const UnsentLeads = (): ReactElement => {
  const navigation = useNavigation()

  return (
    <Card flush testID="unsent-leads">
      {useOutbox(leadOutbox).map(({ payload: { id, name, phone, email }, refusal }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={contactOf({ phone, email })}
          onPress={() => navigation.navigate('Lead', { id })}
        >
          <Row>
            {refusal ? (
              <Pill tone="danger" label={t('leads.notAdded')} />
            ) : (
              <Pill icon="clock-outline" label={t('common.pending')} />
            )}
          </Row>
        </ListRow>
      ))}
    </Card>
  )
}

export default UnsentLeads
