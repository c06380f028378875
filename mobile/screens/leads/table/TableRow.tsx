import type { Lead } from '@forecourt/contract'
import { isBeingWorked } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton, Row, Text, Touchable } from '@/components/kit'
import StagePill from '@/components/StagePill'
import { colors, radius, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useMembers } from '@/hooks/useMembers'
import { t } from '@/lang/i18n'
import { contactOf } from '@/utils/leadText'
import Tick from '../bulk/Tick'
import DuePill from '../followUps/DuePill'
import { useNextTask } from '../followUps/useTasks'
import LeadMarks from '../LeadMarks'
import { columns } from './columns'

interface Props {
  lead: Lead
  selected: boolean
  onToggle: () => void
  onPress: () => void
  /** Opens "Move to…". */
  onChoose: (lead: Lead) => void
}

/** A lead as one row of the table at a desk. */
const TableRow = ({ lead, selected, onToggle, onPress, onChoose }: Props): ReactElement => {
  const format = useFormat()
  const task = useNextTask(lead)
  const seller = useMembers().find(({ id }) => id === lead.assigned_member_id)
  const { name } = lead
  const car = lead.stage === 'won' ? lead.vehicles.find(({ id }) => id === lead.sold_vehicle_id) : lead.vehicles[0]

  return (
    <Row gap="none" testID="lead-row" style={[styles.row, selected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-checked={selected}
        label={t('teamwork.selectName', { name })}
        onPress={onToggle}
        style={columns.control}
      >
        <Tick checked={selected} />
      </Touchable>
      <Touchable onPress={onPress} style={[columns.cells, styles.cells]}>
        <View style={columns.name}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {contactOf(lead)}
          </Text>
        </View>
        <View style={columns.stage}>
          <StagePill lead={lead} />
        </View>
        <Text numberOfLines={2} style={columns.car}>
          {car?.title}
        </Text>
        <Text style={columns.value}>{lead.value_cents > 0 ? format.money(lead.value_cents) : ''}</Text>
        <View style={columns.due}>
          {(task !== undefined || isBeingWorked(lead)) && <DuePill lead={lead} task={task} />}
          <Text variant="caption" numberOfLines={1}>
            {task?.note}
          </Text>
        </View>
        <View style={columns.quiet}>
          {!lead.do_not_contact && <Text>{format.instant(lead.quiet_since, 'date')}</Text>}
          <LeadMarks lead={lead} />
        </View>
        <Text numberOfLines={1} style={columns.seller}>
          {seller?.name}
        </Text>
      </Touchable>
      <View style={columns.control}>
        {lead.in_funnel && (
          <IconButton
            variant="plain"
            icon="swap-horizontal"
            label={t('leads.moveName', { name })}
            onPress={() => onChoose(lead)}
          />
        )}
      </View>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card, borderRadius: radius.md },
  selected: { backgroundColor: colors.tint },
  cells: { paddingVertical: space.xs },
})

export default TableRow
