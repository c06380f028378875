import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { launchImageLibraryAsync } from 'expo-image-picker'
import type { UploadFile } from '@/services/api'

const WIDEST = 1024

/**
 * Lets the user pick a logo.
 * The system's picker needs no permission; whatever a phone stores goes up as PNG, which keeps transparency.
 */
export const pickLogo = async (): Promise<UploadFile | null> => {
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? []
  if (!asset || asset.file) {
    return asset?.file ?? null
  }
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({ width: Math.min(asset.width || WIDEST, WIDEST) })
    .renderAsync()
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG })
  return { uri, name: 'logo.png', type: 'image/png' }
}
