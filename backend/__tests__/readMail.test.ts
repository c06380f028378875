import { loadSettings } from '@/config/env.config'
import { readMail } from '@/services/intake/readMail'
import { adfOf, mailOf, PLAIN_MAIL } from './support/adf'
import { freshSettings } from './support/settings'

beforeAll(() => loadSettings(freshSettings({ MAIL_FROM: 'Forecourt <app@dealer.example>' })))

const read = (mail: string) => readMail(Buffer.from(mail), { country: 'US', user: 'leads@dealer.example' })

const adf = adfOf({ name: 'João Example' })
const attached = `--part
Content-Type: text/plain

See the attachment.
--part
Content-Type: application/xml; name="lead.xml"
Content-Disposition: attachment; filename="lead.xml"
Content-Transfer-Encoding: base64

${Buffer.from(adf).toString('base64')}
--part--`

it.each([
  ['in the body, among other words', mailOf(`A new lead:\n${adf}\nRegards`)],
  ['attached', mailOf(attached, 'Content-Type: multipart/mixed; boundary=part')],
  ['as the whole message', mailOf(adf, 'Content-Type: application/xml')],
  ['escaped in HTML', mailOf(`<pre>${adf.replaceAll('<', '&lt;')}</pre>`, 'Content-Type: text/html; charset=utf-8')],
  ['labelled as HTML', mailOf(adf, 'Content-Type: text/html; charset=utf-8')],
])('finds ADF %s', async (_where, mail) => {
  expect(await read(mail)).toMatchObject({ enquiries: [{ name: 'João Example', phone: '+12025550143' }] })
})

it.each([
  [
    'a marketplace names in its text',
    PLAIN_MAIL,
    ['Priya Sample', '+12025550182', 'priya@mail.example', 'Example Market'],
  ],
  [
    'a marketplace names in Reply-To',
    mailOf(
      '<table><tr><td>Call</td><td>202.555.0183</td></tr></table>',
      'Reply-To: Lee Sample <lee@mail.example>\nContent-Type: text/html',
    ),
    ['Lee Sample', '+12025550183', 'lee@mail.example', 'Example Market'],
  ],
  [
    'writes in person',
    'From: Kim Sample <Kim@mail.example>\nSubject: Hi\n\nI found leads@dealer.example on your site.',
    ['Kim Sample', null, 'kim@mail.example', ''],
  ],
  [
    'is in ADF that declares entities',
    mailOf(`<!ENTITY a "b">${adfOf().replace(/.*555-01(00|99).*/g, '')}`),
    ['+1 202 555 0143', '+12025550143', null, 'Example Market'],
  ],
  ['is nowhere', mailOf('Your invoice is ready.'), ['', null, null, 'Example Market']],
])('finds the customer who %s', async (_who, mail, [name, phone, email, source]) => {
  expect(await read(mail)).toMatchObject({ other: { name, phone, email, source } })
})

it("passes over Forecourt's own mail", async () => {
  const reset = 'From: App@dealer.example\nSubject: Reset your password\n\nOpen this link.'
  expect(await read(reset)).toEqual({ sent_at: null, enquiries: [] })
})
