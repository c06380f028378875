import Appraisal from '@/models/Appraisal'
import type { Reactions } from '@/services/core/reactions'
import * as MediaService from '@/services/media/MediaService'
import { now } from '@/utils/clock'

const appraisalReactions: Reactions = {
  // The rows go with their lead; their photos are swept at once.
  leadErased: async ({ _id }, leadId) => {
    for (const id of await Appraisal.distinct('_id', { business_id: _id, lead_id: leadId })) {
      await MediaService.release(_id, id, now())
    }
  },
}

export default appraisalReactions
