import Absence from '@/models/Absence'
import BulkChange from '@/models/BulkChange'
import Arrival from '@/models/Arrival'
import CarChange from '@/models/CarChange'
import Channel from '@/models/Channel'
import Closure from '@/models/Closure'
import Handover from '@/models/Handover'
import Mail from '@/models/Mail'
import Mailbox from '@/models/Mailbox'
import MailFile from '@/models/MailFile'
import Media from '@/models/Media'
import Message from '@/models/Message'
import OtherMail from '@/models/OtherMail'
import Proposal from '@/models/Proposal'
import Publication from '@/models/Publication'
import SentPicture from '@/models/SentPicture'
import Story from '@/models/Story'
import StoryCalendar from '@/models/StoryCalendar'
import Member from '@/models/Member'
import Task from '@/models/Task'
import WaitWatch from '@/models/WaitWatch'
import WantedNews from '@/models/WantedNews'
import * as AwayService from '@/services/accounts/AwayService'
import * as ConnectionService from '@/services/channels/ConnectionService'
import * as ClosureService from '@/services/closure/ClosureService'
import { deleteMailFile } from '@/services/core/mailFolder'
import * as MailService from '@/services/core/MailService'
import * as LongWaitService from '@/services/inbox/LongWaitService'
import * as BulkService from '@/services/leads/bulk/BulkService'
import * as ArrivalService from '@/services/intake/ArrivalService'
import * as OtherMailService from '@/services/intake/OtherMailService'
import * as ReadingService from '@/services/intake/ReadingService'
import * as CarChangeService from '@/services/leads/funnel/CarChangeService'
import * as HandoverService from '@/services/leads/sellers/HandoverService'
import * as ReminderService from '@/services/leads/tasks/ReminderService'
import * as WantedNewsService from '@/services/leads/wanted/WantedNewsService'
import * as MediaService from '@/services/media/MediaService'
import * as OutgoingService from '@/services/messages/OutgoingService'
import * as ExpiryService from '@/services/proposals/ExpiryService'
import * as adJob from '@/services/publications/adJob'
import * as EmptyWeekService from '@/services/stories/EmptyWeekService'
import * as pictures from '@/services/stories/pictures'
import * as PostingService from '@/services/stories/PostingService'
import { untilTomorrow } from './faults'
import { createWorker } from './runner'

const workers = [
  createWorker({
    model: Story,
    concurrency: 256,
    lane: { field: 'channel_id', concurrency: 32 },
    run: PostingService.run,
    giveUp: PostingService.giveUp,
  }),
  createWorker({
    model: StoryCalendar,
    concurrency: 2,
    run: EmptyWeekService.check,
    giveUp: untilTomorrow(StoryCalendar),
  }),
  createWorker({ model: SentPicture, concurrency: 1, run: pictures.store }),
  createWorker({
    model: Publication,
    concurrency: 64,
    lane: { field: 'channel_id', concurrency: 8 },
    run: adJob.run,
    giveUp: adJob.giveUp,
  }),
  createWorker({
    model: Channel,
    concurrency: 32,
    run: ConnectionService.checkOnTime,
    giveUp: ConnectionService.giveUpCheck,
  }),
  createWorker({ model: CarChange, concurrency: 1, run: CarChangeService.resume, giveUp: untilTomorrow(CarChange) }),
  createWorker({ model: WantedNews, concurrency: 1, run: WantedNewsService.resume, giveUp: untilTomorrow(WantedNews) }),
  createWorker({ model: Proposal, concurrency: 2, run: ExpiryService.remind, giveUp: untilTomorrow(Proposal) }),
  createWorker({ model: Task, concurrency: 4, run: ReminderService.remind, giveUp: ReminderService.giveUp }),
  createWorker({ model: Absence, concurrency: 1, run: AwayService.endOnTime, giveUp: untilTomorrow(Absence) }),
  createWorker({ model: BulkChange, concurrency: 2, run: BulkService.resume, giveUp: untilTomorrow(BulkChange) }),
  createWorker({ model: Handover, concurrency: 1, run: HandoverService.resume, giveUp: untilTomorrow(Handover) }),
  createWorker({
    model: Member,
    concurrency: 4,
    run: ReminderService.sendMorningMail,
    giveUp: ReminderService.giveUpMorningMail,
  }),
  createWorker({ model: WaitWatch, concurrency: 2, run: LongWaitService.check, giveUp: untilTomorrow(WaitWatch) }),
  createWorker({ model: Mail, concurrency: 4, run: MailService.deliver }),
  createWorker({ model: MailFile, concurrency: 2, run: deleteMailFile, giveUp: untilTomorrow(MailFile) }),
  createWorker({ model: Closure, concurrency: 1, run: ClosureService.run, giveUp: untilTomorrow(Closure) }),
  createWorker({ model: Mailbox, concurrency: 8, run: ReadingService.run, giveUp: ReadingService.giveUp }),
  createWorker({ model: OtherMail, concurrency: 1, run: OtherMailService.expire, giveUp: untilTomorrow(OtherMail) }),
  createWorker({ model: Arrival, concurrency: 1, run: ArrivalService.forget }),
  createWorker({ model: Media, concurrency: 2, run: MediaService.sweep }),
  createWorker({
    model: Message,
    concurrency: 64,
    lane: { field: 'business_id', concurrency: 8 },
    run: OutgoingService.deliver,
    giveUp: OutgoingService.giveUp,
  }),
]

/** Starts running jobs as they fall due. */
export const startJobs = (): void => workers.forEach((worker) => worker.start())

/** Takes no more jobs, and waits for those under way. */
export const stopJobs = async (): Promise<void> => {
  await Promise.all(workers.map((worker) => worker.stop()))
}

/** Runs every job that is due, and those that they cause. */
export const runDueJobs = async (): Promise<void> => {
  const ran = await Promise.all(workers.map((worker) => worker.drain()))
  if (ran.includes(true)) {
    await runDueJobs()
  }
}
