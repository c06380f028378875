import { File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import { Share } from 'react-native'

export interface SharedFile {
  name: string
  mimeType: string
  /** The file's text, or the address to download it from. */
  source: { text: string } | { url: string }
}

/** Opens the share sheet with a text. Answers false if it was closed unused, which only iOS tells. */
export const shareText = async (message: string): Promise<boolean> => {
  const { action } = await Share.share({ message })
  return action !== Share.dismissedAction
}

/** A place in the cache for a file that is about to be shared under this name. */
export const fileToShare = (name: string): File => new File(Paths.cache, name.replace(/[^\p{L}\p{N}.]+/gu, '-'))

/** Opens the share sheet with a file. */
export const shareFile = async ({ name, mimeType, source }: SharedFile): Promise<void> => {
  const file = fileToShare(name)
  if ('url' in source) {
    await File.downloadFileAsync(source.url, file, { idempotent: true })
  } else {
    file.create({ overwrite: true })
    file.write(source.text)
  }
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name })
}
