/** The click-to-chat links of the common messaging apps. `{phone}` is the number's digits, with its country code. */
export const CHAT_APPS = [
  { name: 'WhatsApp', pattern: 'https://wa.me/{phone}?text={text}' },
  { name: 'Telegram', pattern: 'https://t.me/+{phone}?text={text}' },
] as const

/** Any other scheme could run a script, open a file or start an arbitrary app on a seller's phone. */
export const CHAT_SCHEMES = ['https', 'whatsapp', 'tg', 'viber', 'sgnl'] as const

// The host is fixed and ends before any blank, so that no phone or text can change where the link goes.
const SAFE_LINK = new RegExp(`^(${CHAT_SCHEMES.join('|')})://[a-z0-9.-]+(:\\d+)?[/?][!-~]*$`, 'i')

/** Whether a text is a click-to-chat link that is safe to open, with a place for the phone and one for the text. */
export const isChatPattern = (pattern: string): boolean =>
  SAFE_LINK.test(pattern) && pattern.includes('{phone}') && pattern.includes('{text}')

/** The link that opens a chat with an E.164 number, with a text ready. */
export const chatLink = (pattern: string, phone: string, text: string): string =>
  pattern.replace(/\{phone\}|\{text\}/g, (blank) =>
    blank === '{phone}' ? phone.replace(/\D/g, '') : encodeURIComponent(text),
  )
