import assert from 'node:assert'
import { HOUR, wallClockOf } from '@forecourt/rules'
import { addSeller, PASSWORD, signUpAt } from '../../../backend/__tests__/support/client'
import { spawnServer } from '../../../backend/__tests__/support/process'

/** A business with one of everything, so that every screen has something to draw. */
const seed = async (url: string) => {
  const owner = await signUpAt(url)
  const partner = await signUpAt(url, { name: 'Partner Motors' })
  const post = async (path: string, body: object) =>
    (await owner.post(path, body).expect(({ ok, text }) => assert(ok, `${path}: ${text}`))).body
  const storefront = `/public/${owner.business.slug}`
  const inHours = (hours: number) => new Date(Date.now() + hours * HOUR).toISOString()

  await addSeller(owner)
  const vehicle = await owner.addCarWithPhoto()
  const vehicle_id = vehicle.id

  await post(`${storefront}/contacts`, {
    name: 'Ana Example',
    phone: '+12025550143',
    message: 'Is it still available?',
    vehicle_id,
  })
  const [lead] = (await owner.get('/leads')).body.items
  await post(`/leads/${lead.id}/activities`, { body: 'Prefers the longer term' })
  const proposal = await post(`/leads/${lead.id}/proposals`, {
    vehicle_id,
    price_cents: 5_000_000,
    down_cents: 1_000_000,
    term_months: 48,
    monthly_rate_pct: 1.5,
  })
  await owner.put(`/leads/${lead.id}/follow-up`, { at: inHours(-3), note: 'Send the figures' }).expect(200)

  const channel = (await owner.get('/channels')).body.items.find(({ kind }: any) => kind === 'social_a')
  await post(`/channels/${channel.id}/connect`, { mode: 'manual', label: 'Our page' })
  await post('/publications', { vehicle_id, channel_ids: [channel.id] })
  const [story] = (await post('/stories', { vehicle_id, channel_id: channel.id, scheduled_at: inHours(5) })).items

  await owner
    .put('/availability', {
      items: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
        weekday,
        start_time: '09:00',
        end_time: '17:00',
        slot_minutes: 60,
      })),
    })
    .expect(200)
  const [slot] = (await owner.get(`${storefront}/slots`)).body.items
  await post('/appointments', { lead_id: lead.id, vehicle_id, kind: 'test_drive', starts_at: slot.starts_at })
  const appraisal = await post(`${storefront}/appraisals`, {
    name: 'Tom Example',
    phone: '+12025550144',
    make: 'Ford',
    model: 'Ranger',
    year: 2018,
    mileage: 90_000,
    intent: 'sell',
  })

  await partner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const partnership = await post('/partnerships', {
    vehicle_id: (await partner.addCar({ make: 'Kia', model: 'Rio', partner_eligible: true })).id,
  })

  const dayOf = (instant: string) => wallClockOf(new Date(instant), owner.business.time_zone).date
  return {
    email: owner.member.email,
    password: PASSWORD,
    ids: {
      vehicle: vehicle_id,
      lead: lead.id,
      proposal: proposal.id,
      story: story.id,
      appraisal: appraisal.id,
      partnership: partnership.id,
    },
    days: { story: dayOf(story.scheduled_at), appointment: dayOf(slot.starts_at) },
  }
}

const server = await spawnServer({ HOST: '127.0.0.1', PORT: '0', RATE_LIMIT_FACTOR: '1000' }, ['standin.js'])
process.once('disconnect', server.stop)
try {
  process.send!({ url: server.url, ...(await seed(server.url)) })
} catch (error) {
  await server.stop()
  throw error
}
