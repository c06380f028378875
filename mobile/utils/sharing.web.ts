import { MINUTE } from '@forecourt/rules'
import { setStringAsync } from 'expo-clipboard'
import { t } from '@/lang/i18n'
import { http } from '@/services/http'
import type { SharedFile } from './sharing'
import { toast } from './toast'

/** Copies a text, which is how one shares at a desk. */
export const shareText = async (message: string): Promise<boolean> => {
  await setStringAsync(message)
  toast(t('common.copied'))
  return true
}

/** Saves a file to the browser's downloads. */
export const shareFile = async ({ name, mimeType, source }: SharedFile): Promise<void> => {
  const blob =
    'url' in source
      ? (await http.get<Blob>(source.url, { responseType: 'blob' })).data
      : new Blob([source.text], { type: mimeType })
  const href = URL.createObjectURL(blob)
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), MINUTE)
}
