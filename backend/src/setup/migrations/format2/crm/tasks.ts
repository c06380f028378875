import { idOf, type LeadHistory, type OldLead, type OldRequest, type OldWording } from './format1'

type Note = OldLead['next_action_note']

export interface NewTask {
  _id: string
  note: Note
  [field: string]: unknown
}

const CAR_NEWS = ['similar', 'car_sold', 'car_gone', 'car_back', 'car_cheaper', 'sale_undone'].map(
  (key) => `leads.${key}`,
)

/** Format 1 had one follow-up a lead, and joined two steps in its text. */
const stepsIn = (note: Note): Note[] =>
  typeof note === 'object' && note?.key === 'leads.both'
    ? [note.values?.one as OldWording, note.values?.other as OldWording]
    : [note]

const latestIn = (rows: OldRequest[], states: string[]): OldRequest | undefined =>
  rows.findLast(({ state }) => states.includes(state))

/** A step's cause, told by its words. */
const causeOf = ({ lead, appointments, appraisals }: LeadHistory, note: Note): object => {
  const key = typeof note === 'string' ? undefined : note?.key
  const about = (cause: string, record?: OldRequest): object => ({ cause, record_id: record?._id ?? null })
  const visit = (record?: OldRequest): object => ({
    ...about('appointment', record),
    outlasts_close: record?.state === 'pending' || record?.state === 'confirmed',
  })
  switch (key) {
    case 'leads.answer_contact':
    case 'leads.answer_message':
      return about('enquiry')
    case 'leads.after_reply':
      return about('reply')
    case 'partnerships.step':
      return about('partnership')
    case 'agenda.step_confirm':
      return visit(latestIn(appointments, ['pending']))
    case 'agenda.step_after':
      return visit(latestIn(appointments, ['confirmed', 'done']))
    case 'agenda.step_rebook':
      return visit(latestIn(appointments, ['cancelled', 'no_show']))
    case 'appraisals.step':
    case 'appraisals.step_after':
      return about('appraisal', latestIn(appraisals, ['new', 'reviewing', 'offered']))
    default:
      return key && CAR_NEWS.includes(key) ? { cause: 'car', record_id: lead.vehicle_ids[0] ?? null } : about('member')
  }
}

/** The tasks that a lead's follow-up becomes. The first keeps its reminder. */
export const tasksOf = (history: LeadHistory, opportunity_id: string | null): NewTask[] => {
  const { lead } = history
  const steps = lead.next_action_at ? stepsIn(lead.next_action_note) : []
  return steps.map((note, place) => ({
    _id: idOf(lead._id, `task ${place}`),
    business_id: lead.business_id,
    // Tasks that are due together list in the order in which they were made.
    created_at: new Date(lead.created_at.getTime() + place),
    lead_id: lead._id,
    opportunity_id,
    at: lead.next_action_at,
    note,
    outlasts_close: false,
    ...causeOf(history, note),
    state: 'open',
    run_at: place === 0 ? lead.run_at : null,
    lease: null,
    leased_until: null,
  }))
}
