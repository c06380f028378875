import { model, Schema } from 'mongoose'
import type { ArtworkInput } from '@/artwork/input'
import { businessFields, type BusinessOwned, indexJobs, jobFields, type JobRow, OPTIONS, whole } from './fields'

/** All that a picture is made from, with its photo and logo by their storage keys. */
export interface Recipe extends Omit<ArtworkInput, 'photo' | 'gallery' | 'logo'> {
  photo_key: string
  gallery_keys: string[]
  logo_key: string | null
}

/**
 * A picture that went out or is about to, shared by the Stories that look the same.
 * Its job draws its files, so that posting never waits for that.
 */
export interface SentPictureRow extends BusinessOwned, JobRow {
  recipe: Recipe
}

const schema = new Schema<SentPictureRow>({ ...businessFields, ...jobFields, recipe: whole }, OPTIONS)

schema.index({ business_id: 1 })
indexJobs(schema)

export default model<SentPictureRow>('SentPicture', schema)
