import { addSeller, plainPhoto } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const OFFER = {
  name: 'Ana Example',
  phone: '(202) 555-0143',
  make: 'Honda',
  model: 'Civic',
  year: 2017,
  mileage: 81_000,
  intent: 'trade_in',
}

const open = async () => {
  const owner = await server.signUp()
  const { slug } = owner.business
  const upload = (content: Buffer) =>
    server.visitor().post(`/media?storefront=${slug}`).attach('file', content, 'mine.jpg')
  return {
    owner,
    upload,
    addPhoto: async (): Promise<string> => (await upload(await plainPhoto(64, 48)).expect(201)).body.storage_key,
    submit: (fields: object = {}) => server.visitor().post(`/public/${slug}/appraisals`, { ...OFFER, ...fields }),
  }
}
const fetchPhoto = (url: string) => server.visitor().get(url.replace(/^https?:\/\/[^/]+/, ''))

it('takes a car with 10 photos, and refuses 11', async () => {
  const { owner, addPhoto, submit } = await open()
  const keys = await Promise.all(Array.from({ length: 11 }, addPhoto))
  expect((await submit({ photo_keys: keys }).expect(422)).body.error.fields).toEqual({ photo_keys: 'At most 10' })
  expect((await owner.get('/leads')).body.items).toEqual([])

  const { id } = (await submit({ photo_keys: keys.slice(1) }).expect(201)).body
  const { body } = await owner.get(`/appraisals/${id}`).expect(200)
  expect(body).toMatchObject({
    make: 'Honda',
    intent: 'trade_in',
    state: 'new',
    offered_cents: null,
    photos: keys.slice(1).map((storage_key) => ({ storage_key })),
  })
  expect((await owner.get(`/leads/${body.lead_id}`)).body).toMatchObject({
    source: 'appraisal',
    next_action_note: 'Make an offer for their Honda Civic 2017',
  })
  expect((await owner.get('/notifications')).body.items).toMatchObject([{ target: { screen: 'appraisal', id } }])
})

it('takes a form once, however often it is sent with its client_id', async () => {
  const [{ owner, submit }, other] = [await open(), await open()]
  const client_id = 'a random text of the browser'
  const answers = await Promise.all([1, 2, 3].map(() => submit({ client_id }).expect(201)))
  await submit({ client_id, mileage: 5 }).expect(201)
  expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1)
  expect((await owner.get('/appraisals')).body.items.map(({ mileage }: any) => mileage).sort()).toEqual([5, 81_000])
  expect((await other.submit({ client_id }).expect(201)).body.id).not.toBe(answers[0]!.body.id)
})

it('refuses a photo over 10 MB, a file that is none, and an upload made for something else', async () => {
  const { owner, upload, submit } = await open()
  await upload(Buffer.concat([await plainPhoto(), Buffer.alloc(10 * 1024 * 1024)])).expect(413)
  await upload(Buffer.from('not a picture')).expect(422)
  for (const key of [await owner.addPhoto(), await (await open()).addPhoto()]) {
    expect((await submit({ photo_keys: [key] }).expect(422)).body.error.fields).toHaveProperty('photo_keys')
  }
})

it('keeps the photos private, and for as long as the lead', async () => {
  const { owner, addPhoto, submit } = await open()
  const { id } = (await submit({ photo_keys: [await addPhoto()] }).expect(201)).body
  const {
    lead_id,
    photos: [{ url }],
  } = (await owner.get(`/appraisals/${id}`)).body
  const nextWeek = new Date(Date.now() + 7 * 86_400_000)
  await server.setClock(nextWeek)
  await fetchPhoto(url).expect(200)
  await fetchPhoto(url.split('?')[0]).expect(404)

  await owner.delete(`/leads/${lead_id}`).expect(204)
  await server.setClock(nextWeek)
  await owner.get(`/appraisals/${id}`).expect(404)
  await fetchPhoto(url).expect(404)
})

it('writes offers and states on the timeline', async () => {
  const { owner, submit } = await open()
  const path = `/appraisals/${(await submit().expect(201)).body.id}`
  const change = async (fields: object) => (await owner.patch(path, fields).expect(200)).body
  await owner.patch(path, { state: 'offered' }).expect(422)
  expect(await change({ offered_cents: 950_000 })).toMatchObject({ state: 'offered' })
  expect(await change({ offered_cents: null })).toMatchObject({ state: 'reviewing' })
  const { lead_id } = await change({ offered_cents: 900_050 })
  expect((await owner.get(`/leads/${lead_id}`)).body.next_action_note).toBe(
    'Discuss your offer for their Honda Civic 2017',
  )
  const { offered_cents } = await change({ state: 'closed' })

  expect(offered_cents).toBe(900_050)
  expect((await owner.get('/appraisals?state=new')).body.items).toEqual([])
  expect(
    (await owner.get(`/leads/${lead_id}/activities`)).body.items.map((entry: any) => entry.body).reverse(),
  ).toEqual([
    'Wants to trade in a Honda Civic 2017',
    'Offered $9,500 for their Honda Civic 2017',
    'Withdrew the offer for their Honda Civic 2017',
    'Appraising their Honda Civic 2017',
    'Offered $9,000.50 for their Honda Civic 2017',
    'Closed the appraisal of their Honda Civic 2017',
  ])
})

it("is seen by its lead's viewers alone, through a reassignment and a merge", async () => {
  const { owner, submit } = await open()
  const [seller, other] = [await addSeller(owner), await addSeller(owner, 'Tess Trader')]
  const path = `/appraisals/${(await submit().expect(201)).body.id}`
  const { lead_id } = (await owner.get(path)).body
  const counts = () =>
    Promise.all([seller, other].map(async (member) => (await member.get('/appraisals')).body.items.length))
  expect(await counts()).toEqual([0, 0])
  await seller.get(path).expect(403)
  await seller.patch(path, { offered_cents: 1 }).expect(403)
  await (await server.signUp()).get(path).expect(404)

  await owner.patch(`/leads/${lead_id}`, { assigned_member_id: seller.member.id }).expect(200)
  expect(await counts()).toEqual([1, 0])
  const kept = (await other.post('/leads', { name: 'Ana E.', phone: '2025550199' }).expect(201)).body
  await owner.post(`/leads/${kept.id}/merge`, { other_id: lead_id }).expect(200)
  expect(await counts()).toEqual([0, 1])
  expect((await other.get(path).expect(200)).body).toMatchObject({ lead_id: kept.id, lead: { name: 'Ana E.' } })
})
