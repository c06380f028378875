import { intakeApi, leadSourceApi, mailboxApi } from '@forecourt/contract'
import * as intakeController from '@/controllers/intakeController'
import { readIntake } from '@/middlewares/readIntake'
import { endpoint } from './endpoint'

export default [
  endpoint(leadSourceApi.list, intakeController.sources),
  endpoint(leadSourceApi.change, intakeController.changeSources),
  endpoint(intakeApi.address, intakeController.address),
  endpoint(intakeApi.renew, intakeController.renew),
  endpoint(intakeApi.receive, intakeController.receive, { read: readIntake }),
  endpoint(mailboxApi.read, intakeController.mailbox),
  endpoint(mailboxApi.connect, intakeController.connect, { slow: true }),
  endpoint(mailboxApi.check, intakeController.check),
  endpoint(mailboxApi.disconnect, intakeController.disconnect),
  endpoint(mailboxApi.otherMail, intakeController.otherMail),
  endpoint(mailboxApi.makeLead, intakeController.makeLead),
  endpoint(mailboxApi.dismiss, intakeController.dismiss),
]
