/* eslint-disable @typescript-eslint/no-require-imports -- a language's dates take a tenth of a second to unpack on a desktop, so only the reader's are */
import type { Language } from '@forecourt/rules'
import { currentLanguage, useSession } from '@/stores/session'

/** American English comes with the polyfill, since Temporal reads zones through it. */
const DATES: Record<Language, () => unknown> = {
  en: () => require('@formatjs/intl-datetimeformat/locale-data/en-GB.js'),
  es: () => require('@formatjs/intl-datetimeformat/locale-data/es.js'),
  pt: () => require('@formatjs/intl-datetimeformat/locale-data/pt.js'),
}

// It subscribes before any screen does, so the dates are there when one draws.
useSession.subscribe(({ business }) => {
  if (business && (currentLanguage() !== 'en' || business.country !== 'US')) {
    DATES[currentLanguage()]()
  }
})
