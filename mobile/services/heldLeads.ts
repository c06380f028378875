import { id as anId, leadApi } from '@forecourt/contract'
import { queryClient } from './cache'

type Fields = Record<string, unknown>

/** The leads that one record is, or belongs to. */
const leadsNamedBy = (record: Fields): unknown[] => [
  record.lead_id,
  'stage' in record && 'phone' in record && record.id,
  record.thread_kind === 'lead' && record.thread_id,
]

const leadsWithin = (value: unknown): unknown[] =>
  value && typeof value === 'object'
    ? [...leadsNamedBy(value as Fields), ...Object.values(value).flatMap(leadsWithin)]
    : []

/** Whether a value is the id of a record on the server. */
export const isServerId = (value: unknown): value is string =>
  typeof value === 'string' && anId.safeParse(value).success

/** The ids of the leads that any cached answer is about. */
export const cachedLeadIds = (): string[] =>
  queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined })
    .flatMap(({ queryKey, state }) => {
      const [, path, , input] = queryKey as [string, string?, string?, { params?: Fields }?]
      const ofOneLead = path?.startsWith(leadApi.read.path)
      return [ofOneLead && input?.params?.id, ...leadsWithin([input, state.data])]
    })
    .filter(isServerId)
