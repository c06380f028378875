// Hermes writes numbers and dates by the phone's own data for every country, but has no Intl.Locale.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js'
import '@formatjs/intl-locale/polyfill-force.js'
import { getRandomValues } from 'expo-crypto'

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
