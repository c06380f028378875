import { z } from 'zod'
import { flag } from './common'
import { route } from './route'

export const importResultSchema = z.object({
  created: z.int(),
  merged: z.int(),
  skipped: z.array(z.object({ row: z.int(), reason: z.string() })),
})
export type ImportResult = z.output<typeof importResultSchema>

export const leadFileApi = {
  import: route({
    method: 'post',
    path: '/leads/import',
    summary: 'Import customers from a CSV file',
    access: 'member',
    upload: true,
    query: z.object({ dry_run: flag.optional() }),
    response: importResultSchema,
  }),
  export: route({ method: 'get', path: '/leads/export', summary: 'Every lead, as CSV', access: 'owner', produces: 'text/csv' }),
}
