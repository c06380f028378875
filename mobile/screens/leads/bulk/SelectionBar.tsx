import { type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import {
  type Action,
  Icon,
  IconButton,
  NeedsConnection,
  OptionSheet,
  Row,
  Sheet,
  Spinner,
  Text,
  Touchable,
} from '@/components/kit'
import { sizes } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useMembers } from '@/hooks/useMembers'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'
import WhenChoices from '../followUps/WhenChoices'
import LostSheet from '../stages/LostSheet'
import { useBulkChange } from './useBulkChange'
import type { Selection } from './useSelection'

interface Props {
  selection: Selection
  ids: ReadonlySet<string>
  /** True in the list of past customers. */
  outsideFunnel: boolean
}

const BarButton = ({ icon, label, onPress, disabled }: Action): ReactElement => (
  <Touchable disabled={disabled} onPress={onPress} style={styles.button}>
    <Icon name={icon} color={disabled ? 'muted' : 'accentText'} />
    <Text variant="label" center maxFontSizeMultiplier={1.2} color={disabled ? 'muted' : 'accentText'}>
      {label}
    </Text>
  </Touchable>
)

/** What can be done to the selected leads. Each change offers Undo. */
const SelectionBar = ({ selection, ids, outsideFunnel }: Props): ReactElement => {
  const format = useFormat()
  const members = useMembers()
  const { saving, change } = useBulkChange(ids, selection.end)
  const [sheet, setSheet] = useState<'assign' | 'reschedule' | 'lose'>()
  const closeSheet = (): void => setSheet(undefined)
  const chosen = t('teamwork.leadCount', { count: ids.size })

  const assign = (id: string): Promise<void> => {
    const name = members.find((member) => member.id === id)?.name ?? ''
    return change({ assigned_member_id: id }, (leads) => t('teamwork.assigned', { name, leads }))
  }
  const reschedule = (at: string): Promise<void> =>
    change({ follow_up: { at } }, (leads) => t('teamwork.rescheduled', { leads }))
  const lose = (lost_reason: string): Promise<void> => change({ lost_reason }, (leads) => t('teamwork.lost', { leads }))
  const takeOut = async (): Promise<void> => {
    const question = {
      title: t('teamwork.takeOutTitle', { leads: chosen }),
      message: t('teamwork.takeOutMessage'),
      action: t('teamwork.takeOut'),
    }
    if (await confirm(question)) {
      await change({ in_funnel: false }, (leads) => t('teamwork.takenOut', { leads }))
    }
  }
  const bringBack = (): Promise<void> => change({ in_funnel: true }, (leads) => t('teamwork.broughtBack', { leads }))

  const moves: Action[] = outsideFunnel
    ? [{ icon: 'filter-plus-outline', label: t('teamwork.bringBack'), onPress: bringBack }]
    : [
        { icon: 'thumb-down-outline', label: t('teamwork.lose'), onPress: () => setSheet('lose') },
        { icon: 'filter-off-outline', label: t('teamwork.takeOut'), onPress: takeOut },
      ]
  const actions: Action[] = [
    { icon: 'account-switch', label: t('teamwork.assign'), onPress: () => setSheet('assign') },
    { icon: 'alarm-snooze', label: t('teamwork.reschedule'), onPress: () => setSheet('reschedule') },
    ...moves,
  ]
  const sellers = members.map(({ id, name, away }) => ({
    value: id,
    label: name,
    detail: away ? t('teamwork.awayUntil', { day: format.day(away.until) }) : undefined,
  }))

  return (
    <>
      <NeedsConnection message={t('common.needsConnection')} />
      <Row>
        <IconButton variant="plain" icon="close" label={t('common.cancel')} onPress={selection.end} />
        <Text variant="strong" flex>
          {t('teamwork.selected', { count: ids.size })}
        </Text>
      </Row>
      <Row gap="none" justify="center" align="stretch">
        {saving ? (
          <Spinner />
        ) : (
          actions.map((action) => <BarButton key={action.label} {...action} disabled={ids.size === 0} />)
        )}
      </Row>
      <OptionSheet
        visible={sheet === 'assign'}
        title={t('teamwork.assignTitle', { leads: chosen })}
        options={sellers}
        onChange={assign}
        onClose={closeSheet}
      />
      <Sheet
        visible={sheet === 'reschedule'}
        title={t('teamwork.rescheduleTitle', { leads: chosen })}
        onClose={closeSheet}
      >
        <WhenChoices busy={saving} onChoose={reschedule} />
        <Text variant="caption">{t('teamwork.rescheduleHint')}</Text>
      </Sheet>
      {sheet === 'lose' && (
        <LostSheet title={t('teamwork.loseTitle', { leads: chosen })} onLose={lose} onClose={closeSheet} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 160, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
})

export default SelectionBar
