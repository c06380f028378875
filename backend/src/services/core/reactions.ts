import type { BusinessRow } from '@/models/Business'
import type { ChannelRow } from '@/models/Channel'
import type { MemberRow } from '@/models/Member'
import type { SaleRow } from '@/models/Sale'
import type { VehicleRow } from '@/models/Vehicle'
import type { Caller } from './scope'

export interface Sale {
  /** As sold, with its `sale_price_cents`. */
  vehicle: VehicleRow
  lead_id: string | null
  partnership_id: string | null
  /** The reservation that the seller was warned of. */
  reservation_id?: string
}

/**
 * What one area does that others must follow.
 * Each reaction runs in the same transaction, and refuses the change by throwing.
 */
export interface Happenings {
  businessCreated: [business: BusinessRow]
  /** Branding, region or plan. */
  businessChanged: [before: BusinessRow, after: BusinessRow]
  memberJoined: [business: BusinessRow, member: MemberRow]
  memberRemoved: [caller: Caller, member: MemberRow, successor: MemberRow]
  vehicleAdded: [caller: Caller, vehicle: VehicleRow]
  /** Data or photos, or between available and reserved. */
  vehicleEdited: [caller: Caller, before: VehicleRow, after: VehicleRow]
  /** A reserved car is about to be made available, by a caller who saw this reservation. */
  vehicleReleased: [caller: Caller, vehicle: VehicleRow, reservationId: string | undefined]
  vehicleSold: [caller: Caller, sale: Sale]
  /** A car that is sold already is sold to a lead. The leads refuse it unless it went to no buyer. */
  buyerNamed: [caller: Caller, vehicle: VehicleRow, leadId: string]
  /** `sold` is the car as it was before the undo. */
  saleUndone: [caller: Caller, sold: VehicleRow]
  /** An owner has corrected a sale's price. */
  saleRepriced: [caller: Caller, sale: SaleRow]
  /** Once for a whole file, with the cars that it added. */
  vehiclesImported: [caller: Caller, vehicles: VehicleRow[]]
  vehicleDeleted: [caller: Caller, vehicle: VehicleRow]
  /** Its state or its connection. */
  channelChanged: [before: ChannelRow, after: ChannelRow]
  /** Announced before the rows that have a `lead_id` are moved or deleted. */
  leadsMerged: [business: BusinessRow, keptId: string, goneId: string]
  leadErased: [business: BusinessRow, leadId: string]
}

export type Reactions = { [Name in keyof Happenings]?: (...details: Happenings[Name]) => Promise<unknown> }

let areas: Reactions[] = []

/** Sets the areas that react, in the order in which they do. */
export const setReactions = (reactions: Reactions[]): void => {
  areas = reactions
}

/** Lets every area react to a change, inside its transaction. */
export const announce = async <Name extends keyof Happenings>(
  name: Name,
  ...details: Happenings[Name]
): Promise<void> => {
  for (const area of areas) {
    await area[name]?.(...details)
  }
}
