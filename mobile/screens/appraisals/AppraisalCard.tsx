import type { Appraisal } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, Picture, Pill, Row, Stack, Text } from '@/components/kit'
import NoContactPill from '@/components/NoContactPill'
import type { Tone } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

const TONES: Record<Appraisal['state'], Tone> = {
  new: 'warning',
  reviewing: 'info',
  offered: 'success',
  closed: 'neutral',
}

/** An appraisal request in a list; it opens its screen. On its lead's own, it leaves out the name. */
const AppraisalCard = ({ appraisal, onLead }: { appraisal: Appraisal; onLead?: boolean }): ReactElement => {
  const { id, lead, photos, mileage, intent, state, offered_cents, created_at } = appraisal
  const navigation = useNavigation()
  const format = useFormat()
  return (
    <Card testID="appraisal" onPress={() => navigation.navigate('Appraisal', { id })}>
      <Row gap="md">
        <Picture uri={photos[0]?.thumb_url} width={96} />
        <Stack flex gap="xs">
          <Text variant="strong">{vehicleTitle(appraisal)}</Text>
          <Text variant="caption">{`${format.distance(mileage)} · ${t(`appraisals.${intent}`)}\n${onLead ? '' : `${lead.name} · `}${format.ago(created_at)}`}</Text>
          <Row wrap>
            <Pill label={t(`appraisals.${state}`)} tone={TONES[state]} />
            {offered_cents !== null && <Text variant="strong">{format.money(offered_cents)}</Text>}
            {lead.do_not_contact && !onLead && <NoContactPill />}
          </Row>
        </Stack>
      </Row>
    </Card>
  )
}

export default AppraisalCard
