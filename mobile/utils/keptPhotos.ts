import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { UploadFile } from '@/services/api'

/** The server keeps no more than this. */
const LONGEST_SIDE = 1920

export interface PickedPhoto {
  uri: string
  name: string
}

// Under documents, since the system empties the cache.
// The address is made each time, since iOS moves the folder at an update.
const folder = (): Directory => new Directory(Paths.document, 'draft-photos')
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`)

/** Keeps a photo on the device until it is uploaded, as a JPEG whatever the phone stores. */
export const keepPhoto = async (id: string, { uri }: PickedPhoto): Promise<void> => {
  const context = ImageManipulator.manipulate(uri)
  const whole = await context.renderAsync()
  const side = whole.width >= whole.height ? 'width' : 'height'
  const fitted = await context.resize({ [side]: Math.min(whole[side], LONGEST_SIDE) }).renderAsync()
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })
  for (const held of [context, whole, fitted]) {
    held.release()
  }
  folder().create({ idempotent: true })
  await new File(saved.uri).move(fileOf(id))
}

/** A kept photo, to upload; null when it is gone. */
export const keptFile = async (id: string, name: string): Promise<UploadFile | null> => {
  const { exists, uri } = fileOf(id)
  return exists ? { uri, name, type: 'image/jpeg' } : null
}

/** A kept photo, to show. */
export const keptUri = async (id: string): Promise<string | null> => fileOf(id).uri

/** Deletes the photos of forms that were open when the app was last ended. */
export const sweepPhotos = (isWanted: (id: string) => boolean): void => {
  const files = folder().exists ? folder().list() : []
  files.filter(({ name }) => !isWanted(name.replace('.jpg', ''))).forEach((file) => file.delete())
}

/** Deletes a kept photo. */
export const dropPhoto = async (id: string): Promise<void> => {
  const file = fileOf(id)
  if (file.exists) {
    file.delete()
  }
}
