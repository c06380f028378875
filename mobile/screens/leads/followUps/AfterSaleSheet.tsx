import type { Lead } from '@forecourt/contract'
import { addDays, startOfWork } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Button, Sheet, SwitchField, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { newTask } from '@/services/followUpOutbox'
import { useTaskChange } from './useTaskChange'

const USUAL_STEPS = [
  { name: 'delivery', inDays: 1 },
  { name: 'plates', inDays: 7 },
  { name: 'checkIn', inDays: 30 },
  { name: 'anniversary', inDays: 365 },
] as const

/** Offers the usual tasks that follow a sale. Mount it only while it is open. */
const AfterSaleSheet = ({ lead, onClose }: { lead: Lead; onClose: () => void }): ReactElement => {
  const format = useFormat()
  const { saving, save } = useTaskChange(lead, onClose)
  const [skipped, setSkipped] = useState<string[]>([])
  const steps = USUAL_STEPS.map(({ name, inDays }) => ({
    note: t(`followUps.${name}`),
    at: startOfWork(addDays(format.today, inDays), format.zone).toISOString(),
  }))
  const chosen = steps.filter(({ note }) => !skipped.includes(note))

  const choose = (note: string, wanted: boolean): void =>
    setSkipped(wanted ? skipped.filter((other) => other !== note) : [...skipped, note])
  const add = (): Promise<void> =>
    save(
      chosen.map(({ at, note }) => ({ action: 'add', body: newTask(at, note) })),
      chosen[0]?.at,
    )

  return (
    <Sheet
      visible
      title={t('followUps.afterSaleSteps')}
      onClose={onClose}
      footer={
        <Button
          label={t('followUps.addTasks', { count: chosen.length })}
          disabled={chosen.length === 0}
          loading={saving}
          onPress={add}
        />
      }
    >
      {steps.map(({ note, at }) => (
        <SwitchField
          key={note}
          label={note}
          hint={format.instant(at, 'date')}
          value={!skipped.includes(note)}
          onChange={(wanted) => choose(note, wanted)}
        />
      ))}
      <Text variant="caption">{t('followUps.afterSaleHint')}</Text>
    </Sheet>
  )
}

export default AfterSaleSheet
