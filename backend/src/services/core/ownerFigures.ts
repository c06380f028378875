import type { Caller } from './scope'

/** What a car cost, and what its sale earned. No answer to anyone but an owner has a field of these names. */
const OWNER_FIELDS = new Set(['cost_cents', 'profit_cents'])

/** Whether the caller may see costs and profits. */
export const seesCosts = ({ member }: Pick<Caller, 'member'>): boolean => member.role === 'owner'

/** Reads a stored answer without the figures that its reader may no longer see. */
export const parseAnswerFor = <Answer>(caller: Caller, json: string): Answer =>
  JSON.parse(json, (field, value) => (OWNER_FIELDS.has(field) && !seesCosts(caller) ? undefined : value))
