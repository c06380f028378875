import { storyApi, type StoryDesign, type StoryPreview, type Vehicle } from '@forecourt/contract'
import { MINUTE } from '@forecourt/rules'
import { useEffect, useEffectEvent, useState } from 'react'
import { readAhead, useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { hasPicture, isDesignReady, templatesFor, withTemplate } from './designOf'

export interface PreviewSubject {
  /** Null for an Own picture. */
  vehicle: Vehicle | null
  channelId: string | undefined
  storyId: string | undefined
  /** When the Story is to go out, which decides "Just in". */
  at?: Date
  design: StoryDesign
}

export interface Preview {
  /** The latest that has arrived, which may be of the design before a change. */
  data: StoryPreview | undefined
  /** Whether the picture of the present design is still to come. */
  loading: boolean
  /** Why there is no picture, or why the one that shows is out of date. */
  problem: string | undefined
  /** Given after a failure. */
  retry: (() => unknown) | undefined
}

/** The artwork of a design that is being edited. */
export const usePreview = ({ vehicle, channelId, storyId, at, design }: PreviewSubject): Preview => {
  const subject = { vehicle_id: vehicle?.id, channel_id: channelId, story_id: storyId, scheduled_at: at?.toISOString() }
  const enabled = isDesignReady(vehicle, design)
  const { data: answer, error, refetch } = useRead(storyApi.preview, { body: { ...subject, design } }, { enabled })
  // The last picture stays while the next loads, and also when it fails, so that framing goes on without a signal.
  const [data, setData] = useState(answer)
  if (answer && answer !== data) {
    setData(answer)
  }

  // Trying the other designs is what comes first, so they are read as soon as one has arrived.
  const readOtherDesigns = useEffectEvent(() => {
    for (const template of templatesFor(vehicle).filter((name) => name !== design.template)) {
      const other = { ...design, ...withTemplate(design, template) }
      void readAhead(storyApi.preview, { body: { ...subject, design: other } }, MINUTE)
    }
  })
  const arrived = data !== undefined
  useEffect(() => {
    if (arrived) {
      readOtherDesigns()
    }
  }, [arrived, channelId])

  if (!hasPicture(vehicle, design)) {
    return {
      data: undefined,
      loading: false,
      problem: t(vehicle ? 'design.noPhoto' : 'design.addPicture'),
      retry: undefined,
    }
  }
  if (error) {
    return {
      data,
      loading: false,
      problem: t(error.isOffline ? 'design.previewOffline' : 'design.previewFailed'),
      retry: refetch,
    }
  }
  return { data, loading: !answer, problem: enabled ? undefined : t('design.checkTerms'), retry: undefined }
}
