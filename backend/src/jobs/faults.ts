import { after, DAY, nextRetryAt } from '@forecourt/rules'
import type { Model } from 'mongoose'
import { type JobFault, type JobRow, stillLeased } from '@/models/fields'
import { now } from '@/utils/clock'
import { logFault } from '@/utils/logger'
import { isOutage, requireDatabase } from '@/utils/outage'

const LONGEST_ERROR = 500

/** Shows a row's failure to its users, and sets or clears its `run_at`. */
export type GiveUp<Row> = (row: Row) => Promise<unknown>

/** If `run_at` has changed since the row was read, someone has set a new job, and that one stands. */
const postpone = (rows: Model<JobRow>, row: JobRow, run_at: Date | null): Promise<unknown> =>
  rows.updateOne({ ...stillLeased(row), run_at: row.run_at }, { run_at })

/** For work that must not be dropped, and that no screen offers to retry. */
export const untilTomorrow =
  <Row extends JobRow>(model: Model<Row>): GiveUp<Row> =>
  (row) =>
    postpone(model as unknown as Model<JobRow>, row, after(now(), DAY))

const end = async <Row extends JobRow>(rows: Model<JobRow>, row: Row, giveUp?: GiveUp<Row>): Promise<void> => {
  try {
    await (giveUp ? giveUp(row) : postpone(rows, row, null))
  } catch (error) {
    if (isOutage(error)) {
      throw error
    }
    logFault(`Giving up the ${rows.modelName} job ${row._id}`, error)
    await postpone(rows, row, null)
  }
}

/**
 * Counts a run that threw, and releases its row. The job runs again after 1, 5 and 15 minutes, and is then given up.
 * A database outage is not the job's fault and is not counted: the row runs again when its lease runs out.
 */
export const recordFault = async <Row extends JobRow>(
  rows: Model<JobRow>,
  row: Row,
  error: unknown,
  giveUp?: GiveUp<Row>,
): Promise<void> => {
  if (isOutage(error)) {
    return
  }
  requireDatabase()

  const earlierAttempts = row.job_fault && !row.job_fault.ended ? row.job_fault.attempts : 0
  const attempts = earlierAttempts + 1
  const retryAt = nextRetryAt(attempts, now())
  await (retryAt ? postpone(rows, row, retryAt) : end(rows, row, giveUp))

  const job_fault: JobFault = { attempts, error: String(error).slice(0, LONGEST_ERROR), ended: !retryAt }
  await rows.updateOne(stillLeased(row), { job_fault, lease: null, leased_until: null })
}
