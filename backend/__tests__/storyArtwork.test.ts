import { readdir } from 'node:fs/promises'
import sharp from 'sharp'
import { dataPath } from '@/config/env.config'
import { plainPhoto } from './support/client'
import { connectChannel, useProviders } from './support/provider'
import { useServer } from './support/server'
import { dealerOf, download, minute, START } from './support/stories'

const server = useServer()
const newProvider = useProviders()

const newDealer = async () => {
  await server.setClock(START)
  const provider = await newProvider()
  return { ...(await dealerOf(await server.signUp(), provider)), provider }
}

it('lets a change of price, photo, status or branding reach a Story, under a new address', async () => {
  const { owner, car, schedule, read } = await newDealer()
  let story = await schedule(30)
  const first = story.artwork_url
  const photo = await owner.addPhoto(await plainPhoto(640, 480, '#1976D2'))
  for (const change of [
    () => owner.patch(`/vehicles/${car.id}`, { price_cents: 1_990_000, price_change: 'drop' }),
    () => owner.patch(`/vehicles/${car.id}`, { photo_keys: [photo] }),
    () => owner.post(`/vehicles/${car.id}/status`, { status: 'reserved' }),
    () => owner.patch('/business', { color: '#00695C' }),
  ]) {
    const [url, picture] = [story.artwork_url, await download(story.thumb_url)]
    await change().expect(200)
    story = await read(story)
    expect(story.artwork_url).not.toBe(url)
    expect((await download(story.thumb_url)).equals(picture)).toBe(false)
  }
  expect((await download(first)).equals(await download(story.artwork_url))).toBe(true)
})

it('keeps the picture that went out, stored once for Stories that look alike, after its photo is swept away', async () => {
  const { owner, car, provider, schedule, read } = await newDealer()
  const [story, twin] = [await schedule(30), await schedule(31)]
  const shown = await download(story.artwork_url)
  await server.setClock(minute(31))
  await owner.patch(`/vehicles/${car.id}`, { price_cents: 1_000_000, photo_keys: [] }).expect(200)
  await server.setClock(minute(32))
  const { artwork_key } = await read(story)
  expect((await read(twin)).artwork_key).toBe(artwork_key)
  expect(
    (await readdir(dataPath('media', 'stories'), { recursive: true })).filter((name) => name.includes(artwork_key)),
  ).toHaveLength(2)

  await server.setClock(minute(90 * 24 * 60))
  await server.visitor().get(new URL(car.photos[0].url).pathname).expect(404)
  for (const url of [provider.liveBody(story.id).image_url, (await read(twin)).artwork_url, story.artwork_url]) {
    expect((await download(url)).equals(shown)).toBe(true)
  }
  expect((await read(story)).caption).toContain('$21,900')
})

it('posts the present price, though the picture was drawn ahead with an older one', async () => {
  const { owner, car, provider, schedule, read } = await newDealer()
  const story = await schedule(30)
  await server.setClock(minute(20))
  await server.setClock(minute(29))
  await owner.patch(`/vehicles/${car.id}`, { price_cents: 1_990_000, price_change: 'drop' }).expect(200)
  const present = await download((await read(story)).artwork_url)
  await server.setClock(minute(30))
  expect((await download(provider.liveBody(story.id).image_url)).equals(present)).toBe(true)
})

it('serves a picture only at an address that the server made', async () => {
  const { schedule } = await newDealer()
  const [story, other] = [await schedule(30), await schedule(90)]
  for (const key of [story.id, story.artwork_key.replace(story.id, other.id), story.artwork_key.slice(0, -1)]) {
    await server.visitor().get(`/artwork/${key}.jpg`).expect(404)
  }
})

it.each([
  [4000, 3000],
  [3000, 4000],
])('shows the whole of a %d × %d photo in a 1080 × 1920 JPEG that matches the preview', async (width, height) => {
  const { owner, schedule } = await newDealer()
  const car = await owner.addCar({ photo_keys: [await owner.addPhoto(await plainPhoto(width, height))] })
  const story = await schedule(30, { vehicle_id: car.id, design: { show_qr: true } })
  const jpeg = await download(story.artwork_url)
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width: 1080, height: 1920 })

  const { svg } = (
    await owner.post('/stories/preview', { vehicle_id: car.id, story_id: story.id, design: story.design }).expect(200)
  ).body
  const tag = svg.match(/<image [^>]*>/g).find((image: string) => image.includes(car.photos[0].url))
  const [drawnWidth, drawnHeight] = ['width', 'height'].map((name) =>
    Number(new RegExp(` ${name}="([\\d.]+)"`).exec(tag)![1]),
  )
  expect(drawnWidth! / drawnHeight!).toBeCloseTo(width / height, 1)

  const inlined = svg.replaceAll(
    car.photos[0].url,
    `data:image/jpeg;base64,${(await download(car.photos[0].url)).toString('base64')}`,
  )
  const [preview, posted] = await Promise.all([
    sharp(Buffer.from(inlined)).removeAlpha().raw().toBuffer(),
    sharp(jpeg).raw().toBuffer(),
  ])
  expect(preview.filter((sample, index) => Math.abs(sample - posted[index]!) > 32).length / posted.length).toBeLessThan(
    0.002,
  )
})

it("gives a Story no link or QR code while the server's address is private, unless it goes to an allowed connector", async () => {
  const { owner, car, schedule } = await newDealer()
  const byHand = await connectChannel(owner, 'social_b', { mode: 'manual' })
  expect((await schedule(20, { channel_id: byHand.id })).link).toBeNull()
  expect(
    (await owner.post('/stories/preview', { vehicle_id: car.id, channel_id: byHand.id }).expect(200)).body.link,
  ).toBeNull()
  const pictureOf = async (minutes: number, fields: object) => download((await schedule(minutes, fields)).thumb_url)
  const plain = await pictureOf(30, {})
  expect((await pictureOf(30, { channel_id: byHand.id, design: { show_qr: true } })).equals(plain)).toBe(true)
  expect((await pictureOf(40, { design: { show_qr: true } })).equals(plain)).toBe(false)
})
