import Story from '@/models/Story'
import { now } from '@/utils/clock'

/** Adds a visit to a Story that is out, or due. Before that, whoever follows its link is the dealer trying it. */
export const count = async (storyId: string): Promise<void> => {
  const isOut = [{ state: 'posted' as const }, { scheduled_at: { $lte: now() } }]
  await Story.updateOne({ _id: storyId, $or: isOut }, { $inc: { visit_count: 1 } })
}
