import { Schema } from 'mongoose'
import { v5 as namedUuid, v7 as timeOrderedUuid } from 'uuid'
import { now } from '@/utils/clock'

/** Ids grow with time, so rows made in the same instant still list in the order in which they were made. */
export const newId = (): string => timeOrderedUuid()

/** The id of what a visitor's form makes. With a `client_id`, a repeat of the form gets the same one. */
export const idOfForm = (businessId: string, form: VisitorForm): string => {
  // An amendable form stays the same one through its edits, as long as it is about the same car.
  const identity = form.amendable ? [form.client_id, form.vehicle_id] : form
  return form.client_id ? namedUuid(Buffer.from(JSON.stringify(identity)), businessId) : newId()
}

interface VisitorForm {
  client_id?: string
  amendable?: boolean
  vehicle_id?: string | null
}

export const OPTIONS = { versionKey: false, minimize: false, id: false } as const

export const requiredString = { type: String, required: true } as const
export const requiredNumber = { type: Number, required: true } as const
export const requiredDate = { type: Date, required: true } as const
export const emptyString = { type: String, default: '' } as const
export const nullString = { type: String, default: null } as const
export const nullNumber = { type: Number, default: null } as const
export const nullDate = { type: Date, default: null } as const
export const falseFlag = { type: Boolean, default: false } as const
/** A `Wording`, or any other value that is stored whole. */
export const whole = { type: Schema.Types.Mixed, default: null } as const

export interface Row {
  _id: string
  created_at: Date
}

export const rowFields = { _id: { type: String, default: newId }, created_at: { type: Date, default: now } }

export interface BusinessOwned extends Row {
  business_id: string
}

export const businessFields = { ...rowFields, business_id: requiredString }

/** What is kept of a job that has thrown, until it next runs to its end. */
export interface JobFault {
  attempts: number
  error: string
  /** It threw too often, and was given up. */
  ended: boolean
}

/** A row that is its own job. Set `run_at` to have the runner take it then; the other fields are the runner's. */
export interface JobRow {
  _id: string
  run_at: Date | null
  lease: string | null
  leased_until: Date | null
  job_fault?: JobFault
}

export const jobFields = { run_at: nullDate, lease: nullString, leased_until: nullDate, job_fault: Schema.Types.Mixed }

/** Matches every row that has a job waiting. */
export const HAS_JOB = { $gte: new Date(0) }

/** Matches a row only while the lease under which it was read still holds. */
export const stillLeased = (row: JobRow): { _id: string; lease: string | null } => ({ _id: row._id, lease: row.lease })

/** Gives a model with `jobFields` the index that the runner reads. */
export const indexJobs = (schema: Pick<Schema, 'index'>): void => {
  schema.index({ run_at: 1 }, { partialFilterExpression: { run_at: HAS_JOB } })
}
