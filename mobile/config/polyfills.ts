// Hermes lacks formatToParts on iOS and the zone offsets that Temporal reads, so FormatJS stands in for its Intl.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js'
import '@formatjs/intl-locale/polyfill-force.js'
import '@formatjs/intl-pluralrules/polyfill-force.js'
import '@formatjs/intl-pluralrules/locale-data/en.js'
import '@formatjs/intl-pluralrules/locale-data/es.js'
import '@formatjs/intl-pluralrules/locale-data/pt.js'
import '@formatjs/intl-numberformat/polyfill-force.js'
import '@formatjs/intl-numberformat/locale-data/en.js'
import '@formatjs/intl-numberformat/locale-data/en-AU.js'
import '@formatjs/intl-numberformat/locale-data/en-CA.js'
import '@formatjs/intl-numberformat/locale-data/en-GB.js'
import '@formatjs/intl-numberformat/locale-data/en-IN.js'
import '@formatjs/intl-numberformat/locale-data/en-ZA.js'
import '@formatjs/intl-numberformat/locale-data/es.js'
import '@formatjs/intl-numberformat/locale-data/es-419.js'
import '@formatjs/intl-numberformat/locale-data/es-AR.js'
import '@formatjs/intl-numberformat/locale-data/es-CL.js'
import '@formatjs/intl-numberformat/locale-data/es-CO.js'
import '@formatjs/intl-numberformat/locale-data/es-MX.js'
import '@formatjs/intl-numberformat/locale-data/es-PE.js'
import '@formatjs/intl-numberformat/locale-data/es-US.js'
import '@formatjs/intl-numberformat/locale-data/pt.js'
import '@formatjs/intl-numberformat/locale-data/pt-PT.js'
import '@formatjs/intl-datetimeformat/polyfill-force.js'
import '@formatjs/intl-datetimeformat/locale-data/en.js'
import '@formatjs/intl-datetimeformat/add-all-tz.js'
import { getRandomValues } from 'expo-crypto'
import './dateLocales'

Object.assign(globalThis, {
  // nanoid draws its ids from here.
  crypto: { getRandomValues },
  // partysocket copies each message into one, and React Native keeps its own class private.
  MessageEvent: class extends Event {
    data: unknown

    constructor(type: string, init?: MessageEventInit) {
      super(type)
      this.data = init?.data
    }
  },
})
