import type { RowRemark } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Card, ListRow, Section } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { shareFile } from '@/utils/sharing'

const REASONS_SHOWN = 8

interface Props {
  title: string
  remarks: RowRemark[]
  fileName: string
}

/** Each reason with the first row that has it, and how many more do. */
const byReason = (remarks: RowRemark[]): (RowRemark & { more: number })[] => {
  const groups = new Map<string, RowRemark & { more: number }>()
  for (const remark of remarks) {
    const group = groups.get(remark.reason)
    groups.set(remark.reason, group ? { ...group, more: group.more + 1 } : { ...remark, more: 0 })
  }
  return [...groups.values()]
}

/** What is wrong with some rows: the first reasons, and all of them as a file to work through at a desk. */
const RowRemarks = ({ title, remarks, fileName }: Props): ReactElement | null => {
  const format = useFormat()
  if (remarks.length === 0) {
    return null
  }
  const save = (): Promise<void> => {
    const lines = remarks.map(({ row, reason }) => `${t('spreadsheets.row', { row })}: ${reason}\n`)
    const name = `${fileName.replace(/\.\w+$/, '')} - ${title}.txt`
    return shareFile({ name, mimeType: 'text/plain', source: { text: lines.join('') } })
  }
  const rowsOf = (row: number, more: number): string =>
    more > 0 ? t('spreadsheets.rowAndMore', { row, more: format.number(more) }) : t('spreadsheets.row', { row })

  return (
    <Section title={title}>
      <Card flush>
        {byReason(remarks)
          .slice(0, REASONS_SHOWN)
          .map(({ row, reason, more }) => (
            <ListRow key={reason} title={rowsOf(row, more)} subtitle={reason} />
          ))}
        <Button
          small
          variant="text"
          icon="file-download-outline"
          label={t('spreadsheets.saveList', { total: format.number(remarks.length) })}
          onPress={save}
        />
      </Card>
    </Section>
  )
}

export default RowRemarks
