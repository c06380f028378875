import type { Publication, Story } from '@forecourt/contract'
import { setStringAsync } from 'expo-clipboard'
import { t } from '@/lang/i18n'
import { shareFile, shareText } from '@/utils/sharing'
import { toast, toastError } from '@/utils/toast'

/** The text goes by the clipboard, since the networks take only the picture from the share sheet. */
const sharePicture = async (name: string, url: string, text: string | null, copied: string): Promise<void> => {
  if (text) {
    await setStringAsync(text)
    toast(copied)
  }
  await shareFile({ name: `${name}.jpg`, mimeType: 'image/jpeg', source: { url } })
}

/** Hands a Story's picture to the share sheet, with its link copied. */
export const shareStory = async ({ title, artwork_url, link }: Story): Promise<void> =>
  artwork_url ? sharePicture(title, artwork_url, link, t('stories.linkCopied')) : toastError(t('stories.needsPhoto'))

/** Hands an ad's picture to the share sheet with its text copied, or the text alone when the car has no photo. */
export const shareAd = ({ vehicle, artwork_url, caption, link }: Publication): Promise<void> => {
  const text = link && !caption.includes(link) ? `${caption}\n${link}` : caption
  return artwork_url ? sharePicture(vehicle.title, artwork_url, text, t('channels.textCopied')) : shareText(text)
}
