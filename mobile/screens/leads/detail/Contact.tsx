import { type Lead, sourceNameOf } from '@forecourt/contract'
import { formatPhone, isBeingWorked, type Stage, STAGE_NAMES } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Card, Icon, IconButton, ListRow, Row, Stack, Text, Touchable } from '@/components/kit'
import { sizes, space } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import { useMembers } from '@/hooks/useMembers'
import { useWaysByHand } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import StageBar from './StageBar'

/** About how many letters of a name a phone's header shows. */
const FITS_THE_HEADER = 24

interface Props {
  lead: Lead
  onCall: (phone: string) => void
  onMove: (stage: Stage) => void
  onAssign: () => void
}

/** How to reach the customer, where they came from, their stage and their seller. */
const Contact = ({ lead, onCall, onMove, onAssign }: Props): ReactElement => {
  const navigation = useNavigation()
  const language = useLanguage()
  const seller = useMembers().find(({ id }) => id === lead.assigned_member_id)?.name ?? t('leads.noSeller')
  const desk = useIsDesk()
  const open = isBeingWorked(lead)
  const { email, phone } = lead
  const noPhone = t(lead.source === 'partner' ? 'leads.partnersPhone' : 'leads.noPhone')
  const byEmail = useWaysByHand(lead).find(({ via }) => via === 'email')
  const reach = (
    <>
      {phone !== '' && <IconButton icon="phone" label={t('common.call')} onPress={() => onCall(phone)} />}
      {byEmail && <IconButton icon="email" label={t('leads.email')} onPress={() => byEmail.send('')} />}
      <IconButton
        icon="message-text"
        label={t('leads.messages')}
        onPress={() => navigation.navigate('Conversation', { leadId: lead.id })}
      />
    </>
  )

  return (
    <Card flush testID="contact">
      {!desk && lead.name.length > FITS_THE_HEADER && <ListRow title={lead.name} />}
      <ListRow title={phone ? formatPhone(phone) : noPhone} right={reach}>
        {email !== null && (
          <Text variant="caption" numberOfLines={1} selectable>
            {email}
          </Text>
        )}
        <Text variant="caption">{sourceNameOf(lead, language)}</Text>
      </ListRow>
      {lead.other_phones.map((other) => (
        <ListRow
          key={other}
          title={formatPhone(other)}
          right={
            <IconButton
              icon="phone"
              label={t('followUps.callName', { name: formatPhone(other) })}
              onPress={() => onCall(other)}
            />
          }
        />
      ))}
      <Stack gap="xs" style={styles.stage}>
        {open && <StageBar stage={lead.stage} onMove={onMove} />}
        <Row>
          <Touchable label={t('leads.sellerIs', { name: seller })} onPress={onAssign} style={styles.seller}>
            <Icon name="account-tie" size={18} />
            <Text variant="label" numberOfLines={1}>
              {seller}
            </Text>
            <Icon name="chevron-down" size={18} />
          </Touchable>
          {open && (
            <Button
              small
              variant="dangerText"
              label={STAGE_NAMES.lost[language]}
              accessibilityLabel={t('leads.markLost')}
              onPress={() => onMove('lost')}
            />
          )}
          {open && (
            <Button
              small
              variant="secondary"
              icon="trophy-outline"
              label={STAGE_NAMES.won[language]}
              accessibilityLabel={t('leads.markWon')}
              onPress={() => onMove('won')}
            />
          )}
        </Row>
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({
  stage: { paddingHorizontal: space.md, paddingVertical: space.sm },
  seller: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
})

export default Contact
