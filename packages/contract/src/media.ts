import { z } from 'zod'
import { route } from './route'

export const storageKey = z.uuid()

export const mediaSchema = z.object({
  storage_key: storageKey,
  /** At most 1920 pixels a side. */
  url: z.string(),
  /** At most 800. */
  medium_url: z.string(),
  /** At most 320. */
  thumb_url: z.string(),
})
export type Media = z.output<typeof mediaSchema>

export const photoSchema = mediaSchema.extend({ position: z.int() })
export type Photo = z.output<typeof photoSchema>

export const mediaApi = {
  upload: route({
    method: 'post',
    path: '/media',
    summary: 'Upload a photo; a visitor sends ?storefront={slug} and no token',
    access: 'member',
    upload: true,
    query: z.object({
      storefront: z.string().max(60).optional(),
      use: z.enum(['vehicle', 'logo', 'appraisal']).default('vehicle'),
    }),
    response: mediaSchema,
    creates: true,
  }),
}

/** The same route as a storefront visitor calls it, for the photos of an appraisal. */
export const visitorUpload = route({
  ...mediaApi.upload,
  access: 'public',
  query: z.object({ storefront: z.string().max(60) }),
})
