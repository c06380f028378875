import type { mongo } from 'mongoose'

const ADDED = {
  framing: null,
  call_to_action: '',
  badge: null,
  payment: { down_pct: 20, term_months: 48, monthly_rate_pct: 1.5 },
  show_logo: true,
}

const addedUnder = (path: string): object =>
  Object.fromEntries(Object.entries(ADDED).map(([name, value]) => [`${path}.${name}`, value]))

/** Gives stored designs their new choices. A posted picture keeps its key and its files, so its address still works. */
export const storyDesigns = async (database: mongo.Db): Promise<void> => {
  await database
    .collection('stories')
    .updateMany(
      { 'design.payment': { $exists: false } },
      { $set: { ...addedUnder('design'), 'design.gallery_keys': [] } },
    )
  await database
    .collection('sentpictures')
    .updateMany(
      { 'recipe.design.payment': { $exists: false } },
      { $set: { ...addedUnder('recipe.design'), 'recipe.gallery_keys': [] } },
    )
}
