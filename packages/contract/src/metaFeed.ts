import { z } from 'zod'
import { page, pageQuery } from './common'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

/** What Meta's catalogue asks of a car, and Forecourt does not. */
export const CAR_GAPS = ['vin', 'body_style', 'color', 'photos'] as const
export type CarGap = (typeof CAR_GAPS)[number]

/** The fields of a business that make up the address on each of its cars. */
export const LOT_ADDRESS_FIELDS = ['address', 'province', 'postal_code', 'coordinates'] as const

const carGapsSchema = vehicleSummarySchema.extend({ lacks: z.array(z.enum(CAR_GAPS)) })
export type CarGaps = z.output<typeof carGapsSchema>

export const metaFeedApi = {
  read: route({
    method: 'get',
    path: '/feeds/{token}/meta.csv',
    summary: "The listings of a channel in feed mode, in the format of Meta's vehicle catalogue",
    access: 'public',
    produces: 'text/csv',
  }),
  gaps: route({
    method: 'get',
    path: '/feed-gaps',
    summary: "The cars in a feed that lack something which Meta's catalogue asks for",
    access: 'member',
    query: pageQuery,
    response: page(carGapsSchema),
  }),
}
