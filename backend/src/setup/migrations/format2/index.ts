import type { mongo } from 'mongoose'
import { splitLeads } from './crm'
import { keepRotation } from './rotation'
import { addSaleCorrections } from './saleCorrections'
import { addSourceLabels } from './sourceLabels'
import { storyDesigns } from './storyDesigns'
import { addCarCosts } from './carCosts'
import { addLotAddress } from './lotAddress'
import { addCarKeys } from './carKeys'
import { migrateDelivery } from './delivery'
import { addPriceDates } from './priceDates'
import { addProposalOptions } from './proposalOptions'
import { addStoryPlanning } from './storyPlanning'
import { addFirstAsked } from './firstAsked'
import { markBusinessesLive } from './deletedBusinesses'
import { noteMailFiles } from './mailFiles'
import { addTeamwork } from './teamwork'
import { addWaiting } from './waiting'
import { addWantedCars } from './wantedCars'

/**
 * Each step works on the raw collections, so that later changes to the models do not change what it does.
 * A step that reads or changes opportunities, sales or tasks comes after `splitLeads`, which makes them.
 */
const STEPS: ((database: mongo.Db) => Promise<void>)[] = [
  noteMailFiles,
  markBusinessesLive,
  keepRotation,
  splitLeads,
  addSourceLabels,
  storyDesigns,
  addCarCosts,
  addFirstAsked,
  addCarKeys,
  addLotAddress,
  migrateDelivery,
  addPriceDates,
  addProposalOptions,
  addStoryPlanning,
  addTeamwork,
  addWaiting,
  addWantedCars,
  addSaleCorrections,
]

/** Takes stored data from format 1 to format 2. */
export const toFormat2 = async (database: mongo.Db): Promise<void> => {
  for (const step of STEPS) {
    await step(database)
  }
}
