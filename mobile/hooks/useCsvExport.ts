import type { Separator } from '@forecourt/contract'
import { separatorsOf } from '@forecourt/rules'
import { useBusiness } from '@/stores/session'
import { shareFile } from '@/utils/sharing'
import { toastError } from '@/utils/toast'
import { useFormat } from './useFormat'

/** Downloads an export in the form that the reader's spreadsheet expects, and offers it as a file. */
export const useCsvExport = (
  subject: string,
  download: (separator: Separator) => Promise<string>,
): (() => Promise<void>) => {
  const { locale } = useFormat()
  const { slug } = useBusiness()
  return async () => {
    try {
      const csv = await download(separatorsOf(locale).decimal === ',' ? 'semicolon' : 'comma')
      // Reading the answer as text may drop the byte order mark, by which Excel knows UTF-8.
      const text = csv.replace(/^\uFEFF?/, '\uFEFF')
      await shareFile({ name: `${slug}-${subject}.csv`, mimeType: 'text/csv', source: { text } })
    } catch (error) {
      toastError(error)
    }
  }
}
