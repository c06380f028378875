import { type Lead, sourceNameOf } from '@forecourt/contract'
import { isBeingWorked, VEHICLE_STATUS_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, IconButton, Picture, Row, Stack, Text, Touchable } from '@/components/kit'
import StagePill from '@/components/StagePill'
import { sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import { contactOf } from '@/utils/leadText'
import Tick from './bulk/Tick'
import DuePill from './followUps/DuePill'
import { useNextTask } from './followUps/useTasks'
import LeadMarks from './LeadMarks'
import { useColleagueName } from './useColleagueName'
import { lostReasonText } from './lostReasonText'

interface Props {
  lead: Lead
  onPress?: () => void
  /** Opens "Move to…". */
  onChoose?: (lead: Lead) => void
  /** For lists, which have no column to show the stage. */
  showStage?: boolean
  /** Given while leads are being selected, when a tap ticks the card. */
  selected?: boolean
}

/** A lead at a glance: who, which car and for how much, what comes next and how late it is. */
const LeadCard = ({ lead, onPress, onChoose, showStage, selected }: Props): ReactElement => {
  const format = useFormat()
  const language = useLanguage()
  const colleague = useColleagueName(lead)
  const open = isBeingWorked(lead)
  const task = useNextTask(lead)
  // A sale without a car from stock must not look like the sale of a car that the lead once wanted.
  const car = lead.stage === 'won' ? lead.vehicles.find(({ id }) => id === lead.sold_vehicle_id) : lead.vehicles[0]
  const selecting = selected !== undefined
  const others = lead.vehicles.length - 1
  const remark = open ? task?.note : lostReasonText(lead.lost_reason)

  return (
    <Card flush testID="lead-card">
      <View>
        <Touchable
          onPress={onPress}
          {...(selecting && { role: 'checkbox', 'aria-checked': selected })}
          style={styles.body}
        >
          <Row style={!selecting && styles.title}>
            {selecting && <Tick checked={selected} />}
            <Text variant="heading" numberOfLines={1}>
              {lead.name}
            </Text>
            {showStage && <StagePill lead={lead} />}
          </Row>
          {car && (
            <Row>
              <Picture uri={car.thumb_url} width={56} style={styles.picture} />
              <Stack flex gap="none">
                <Text variant="caption" numberOfLines={1}>
                  {others > 0 ? `${car.title} +${others}` : car.title}
                </Text>
                <Row wrap style={{ rowGap: 0 }}>
                  <Text variant="strong">{format.money(lead.value_cents)}</Text>
                  {open && car.status !== 'available' && (
                    <Text variant="label" color="error">
                      {VEHICLE_STATUS_NAMES[car.status][language]}
                    </Text>
                  )}
                </Row>
              </Stack>
            </Row>
          )}
          {!car && (
            <Text variant="caption" numberOfLines={1}>
              {[contactOf(lead), sourceNameOf(lead, language)].filter(Boolean).join(' · ')}
            </Text>
          )}
          {!car && lead.value_cents > 0 && <Text variant="strong">{format.money(lead.value_cents)}</Text>}
          {Boolean(remark) && (
            <Text numberOfLines={2} style={styles.remark}>
              {remark}
            </Text>
          )}
          <LeadMarks lead={lead} />
          {(open || colleague !== undefined) && (
            <Row>
              {open && <DuePill lead={lead} task={task} />}
              <Text variant="caption" numberOfLines={1} flex style={open && styles.seller}>
                {colleague}
              </Text>
            </Row>
          )}
        </Touchable>
        {onChoose && !selecting && lead.in_funnel && (
          <View style={styles.move}>
            <IconButton
              variant="plain"
              icon="swap-horizontal"
              label={t('leads.moveName', { name: lead.name })}
              onPress={() => onChoose(lead)}
            />
          </View>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { padding: space.md, gap: 6 },
  title: { paddingRight: sizes.touch - space.md },
  // A mouse would otherwise drag the picture instead of the card.
  picture: { pointerEvents: 'none' },
  remark: { fontSize: 14, lineHeight: 19 },
  seller: { textAlign: 'right' },
  move: { position: 'absolute', top: 0, right: 0 },
})

export default LeadCard
