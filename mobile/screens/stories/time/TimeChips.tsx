import { type ReactElement, useState } from 'react'
import { Button, Chip, Row, Sheet, TimeField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

interface Props {
  value: string[]
  onChange: (times: string[]) => void
  /** Times that show whether chosen or not. */
  offered: string[]
  most: number
}

const inOrder = (times: string[]): string[] => [...new Set(times)].sort()

/** Times of day, each switched on or off in a tap, with a way to add any other. */
const TimeChips = ({ value, onChange, offered, most }: Props): ReactElement => {
  const format = useFormat()
  const [adding, setAdding] = useState<string>()
  const full = value.length >= most
  const add = (time: string): void => {
    setAdding(undefined)
    onChange(inOrder([...value, time]))
  }

  return (
    <Row wrap role="group" aria-label={t('stories.times')}>
      {inOrder([...offered, ...value]).map((time) => {
        const chosen = value.includes(time)
        return (
          <Chip
            key={time}
            label={format.time(time)}
            selected={chosen}
            disabled={full && !chosen}
            onPress={() => (chosen ? onChange(value.filter((other) => other !== time)) : add(time))}
          />
        )
      })}
      {!full && (
        <Chip
          icon="plus"
          label={t('common.add')}
          accessibilityLabel={t('stories.addTime')}
          onPress={() => setAdding('15:00')}
        />
      )}
      {adding !== undefined && (
        <Sheet
          visible
          title={t('stories.addTime')}
          onClose={() => setAdding(undefined)}
          footer={<Button label={t('common.add')} onPress={() => add(adding)} />}
        >
          <TimeField label={t('common.time')} value={adding} onChange={setAdding} />
        </Sheet>
      )}
    </Row>
  )
}

export default TimeChips
