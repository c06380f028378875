import { type Publication, type Story, storyApi } from '@forecourt/contract'
import { setStringAsync } from 'expo-clipboard'
import { t } from '@/lang/i18n'
import { shareFile, shareText } from '@/utils/sharing'
import { toast, toastError } from '@/utils/toast'
import { call } from './api'

/** The text goes by the clipboard, since the networks take only the picture from the share sheet. */
const sharePicture = async (name: string, url: string, text: string | null, copied: string): Promise<void> => {
  if (text) {
    await setStringAsync(text)
    toast(copied)
  }
  await shareFile({ name: `${name}.jpg`, mimeType: 'image/jpeg', source: { url } })
}

/** Whether a member may still post a Story and confirm it. */
export const isForMemberToPost = ({ state, channel }: Story): boolean =>
  channel.mode === 'manual' && (state === 'scheduled' || state === 'failed')

/** Hands a Story's picture to the share sheet, with its link copied. */
export const shareStory = async (story: Story): Promise<void> => {
  if (!story.artwork_url) {
    return toastError(t('stories.needsPhoto'))
  }
  if (isForMemberToPost(story)) {
    // Posting must not wait for this. If it is lost, the Story keeps the picture that its reminder carried.
    void call(storyApi.share, { params: { id: story.id } }).catch(() => undefined)
  }
  return sharePicture(story.title, story.artwork_url, story.link, t('stories.linkCopied'))
}

/** Hands an ad's picture to the share sheet with its text copied, or the text alone when the car has no photo. */
export const shareAd = async ({ vehicle, artwork_url, caption, link }: Publication): Promise<void> => {
  const text = link && !caption.includes(link) ? `${caption}\n${link}` : caption
  await (artwork_url ? sharePicture(vehicle.title, artwork_url, text, t('ads.textCopied')) : shareText(text))
}
