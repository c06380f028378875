import { type BodyInput, type Lead, leadApi, taskApi } from '@forecourt/contract'
import { v4 as uuid } from 'uuid'
import { t } from '@/lang/i18n'
import { call } from './api'
import * as LeadService from './LeadService'
import * as OutboxService from './OutboxService'

/** A task to add. Its id is made here, so that it can be snoozed or finished before the server has it. */
export interface NewTask {
  new_id: string
  at: string
  note?: string
}

type Outcome = Omit<BodyInput<typeof leadApi.completeFollowUp>, 'next'> & { next?: NewTask; written_at: string }

export type TaskChange =
  | { action: 'add'; body: NewTask }
  | { action: 'snooze'; body: NewTask & { task_id: string } }
  | { action: 'finish'; body: Outcome }

export type UnsentFollowUp = TaskChange & { leadId: string; leadName: string }

/** A task for the given time, ready to be queued. */
export const newTask = (at: string, note?: string): NewTask => ({ new_id: uuid(), at, note })

/** The outbox's entry for a change to one of a lead's tasks. */
export const changeTo = (lead: Pick<Lead, 'id' | 'name'>, change: TaskChange): UnsentFollowUp => ({
  ...change,
  leadId: LeadService.serverIdOf(lead.id),
  leadName: lead.name,
})

const send = (change: UnsentFollowUp, key: string): Promise<unknown> => {
  const params = { id: change.leadId }
  switch (change.action) {
    case 'add':
      return call(taskApi.create, { params, body: change.body }, { key })
    case 'snooze':
      return call(leadApi.setFollowUp, { params, body: change.body }, { key })
    case 'finish':
      return call(leadApi.completeFollowUp, { params, body: change.body }, { key })
  }
}

const describe = (change: UnsentFollowUp): string => {
  const title = t(change.action === 'finish' ? 'followUps.doneName' : 'followUps.scheduleName', {
    name: change.leadName,
  })
  const typed = change.action === 'finish' ? [change.body.outcome, change.body.next?.note] : [change.body.note]
  return [title, ...typed].filter(Boolean).join('\n')
}

/** Every change to a task goes through the outbox, online too, so one whose answer is lost still happens once. */
export const followUpOutbox = OutboxService.define<UnsentFollowUp>('followUp', {
  describe,
  send: (change, { id }) => send(change, id),
  leadOf: ({ leadId }) => leadId,
  refreshes: [leadApi, ...LeadService.LEAD_AREAS],
})
