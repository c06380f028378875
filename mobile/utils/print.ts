import * as Print from 'expo-print'
import * as Sharing from 'expo-sharing'
import { fileToShare } from './sharing'

/** A4. Android would otherwise enlarge the text by the phone's font size, and push it off the page. */
const PAGE = { width: 595, height: 842, textZoom: 100 }

/**
 * Opens the print dialog with an HTML page.
 * Its pictures must be data URIs or on the web, since iOS prints no local file.
 */
export const printHtml = (html: string): Promise<void> =>
  Print.printAsync({ html, ...PAGE }).catch((error: { code?: string }) => {
    // iOS reports a dialog closed without printing as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') {
      throw error
    }
  })

/** Makes a PDF of an HTML page and opens the share sheet with it. `name` has no extension. */
export const sharePdf = async (html: string, name: string): Promise<void> => {
  // In Expo Go on Android, expo-print's own file lies outside the folders that the app may touch,
  // so its bytes are copied.
  const { base64 = '' } = await Print.printToFileAsync({ html, base64: true, ...PAGE })
  const file = fileToShare(`${name}.pdf`)
  file.create({ overwrite: true })
  file.write(base64, { encoding: 'base64' })
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name })
}
