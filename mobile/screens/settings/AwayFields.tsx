import type { Away, Member } from '@forecourt/contract'
import { addDays } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { DateField, SelectField, SwitchField } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { useMembers } from '@/hooks/useMembers'
import { t } from '@/lang/i18n'

interface Props {
  member: Member
  value: Away | null
  onChange: (away: Away | null) => void
}

/** Whether a member is away, until when, and who covers. */
const AwayFields = ({ member, value, onChange }: Props): ReactElement | null => {
  const format = useFormat()
  const colleagues = useMembers().filter(({ id }) => id !== member.id)
  const covers = colleagues.filter(({ id, away }) => !away || id === member.away?.covered_by_id)
  const [firstCover] = covers
  if (!firstCover) {
    return null
  }
  const usual = member.away ?? { until: addDays(format.today, 6), covered_by_id: firstCover.id }

  return (
    <>
      <SwitchField
        label={t('teamwork.away')}
        hint={t('teamwork.awayHint')}
        value={value !== null}
        onChange={(isAway) => onChange(isAway ? usual : null)}
      />
      {value && (
        <>
          <DateField
            label={t('teamwork.lastDay')}
            min={format.today}
            value={value.until}
            onChange={(until) => onChange({ ...value, until })}
          />
          <SelectField
            label={t('teamwork.coveredBy')}
            options={covers.map(({ id, name }) => ({ value: id, label: name }))}
            value={value.covered_by_id}
            onChange={(covered_by_id) => onChange({ ...value, covered_by_id })}
          />
        </>
      )}
    </>
  )
}

export default AwayFields
