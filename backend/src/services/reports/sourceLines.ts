import { type LeadSource, sourceNameOf } from '@forecourt/contract'
import { type Reader, word } from '@/lang/i18n'

/** Where an opportunity or a sale came from. */
export interface Origin {
  /** Null for a sale with no buyer. */
  source: LeadSource | null
  source_label: string | null
  story_id: string | null
}

/**
 * The report's line for an origin. What came through a Story counts for Stories, unless the dealer named its source.
 */
const lineOf = (reader: Reader, { source, source_label, story_id }: Origin): string | null => {
  if (story_id && !source_label && source !== 'partner') {
    return word(reader, { key: 'intake.stories' })
  }
  return source && sourceNameOf({ source, source_label }, reader.language)
}

/** Opportunities or sales by the name of their line. A sale with no buyer is on none. */
export const byLine = <Row extends Origin>(reader: Reader, rows: Row[]): Map<string, Row[]> => {
  const lines = new Map<string, Row[]>()
  for (const row of rows) {
    const name = lineOf(reader, row)
    if (name) {
      const line = lines.get(name) ?? []
      line.push(row)
      lines.set(name, line)
    }
  }
  return lines
}
