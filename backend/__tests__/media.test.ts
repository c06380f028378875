import { randomBytes } from 'node:crypto'
import sharp from 'sharp'
import { plainPhoto } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const fetchPicture = async (url: string) => sharp(Buffer.from(await (await fetch(url)).arrayBuffer()))
const noisy = () => sharp(randomBytes(300 * 200 * 3), { raw: { width: 300, height: 200, channels: 3 } })

it('a photo stored on its side is served upright in every size, with no location', async () => {
  const red = {
    input: { create: { width: 300, height: 1200, channels: 3, background: 'red' } },
    left: 0,
    top: 0,
  } as const
  const onItsSide = await sharp(await plainPhoto(1800, 1200, 'blue'))
    .composite([red])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  expect(await sharp(onItsSide).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() })

  const { body } = await (await server.signUp()).post('/media').attach('file', onItsSide, 'car.jpg').expect(201)
  for (const url of [body.url, body.medium_url, body.thumb_url]) {
    const picture = await fetchPicture(url)
    const { width, height, exif, xmp, orientation } = await picture.metadata()
    expect(width / height).toBeCloseTo(2 / 3, 2)
    expect([exif, xmp, orientation]).toEqual([undefined, undefined, undefined])
    const [topRed] = await picture
      .extract({ left: width - 2, top: 1, width: 1, height: 1 })
      .raw()
      .toBuffer()
    expect(topRed).toBeGreaterThan(200)
  }
})

it('a file that is no whole photo is refused with its name and fault', async () => {
  const owner = await server.signUp()
  const half = (whole: Buffer) => whole.subarray(0, whole.length / 2)
  const cases: [Buffer, string][] = [
    [Buffer.from('Just some text'), 'is not a picture'],
    [Buffer.alloc(0), 'is not a picture'],
    [half(await noisy().jpeg().toBuffer()), 'is damaged or incomplete'],
    [half(await noisy().jpeg({ progressive: true }).toBuffer()), 'is damaged or incomplete'],
    [half(await noisy().png().toBuffer()), 'is damaged or incomplete'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'is a SVG picture'],
  ]
  for (const [content, fault] of cases) {
    expect(
      (await owner.post('/media').attach('file', content, 'carro-ç.jpg').expect(422)).body.error.fields.file,
    ).toContain(`"carro-ç.jpg" ${fault}`)
  }
  await owner.post('/media', {}).expect(422)
  await owner
    .post('/media')
    .attach('photo', await plainPhoto(), 'car.jpg')
    .expect(422)
})

it('refuses a file past the limit of bytes or pixels', async () => {
  const owner = await server.signUp()
  const upload = async (path: string, content: Buffer) =>
    (await owner.post(path).attach('file', content, 'big.jpg').expect(413)).body.error.message
  expect(await upload('/media', Buffer.alloc(25 * 1024 * 1024 + 1))).toContain('25 MB')
  expect(await upload(`/media?storefront=${owner.business.slug}`, Buffer.alloc(10 * 1024 * 1024 + 1))).toContain(
    '10 MB',
  )
  // Only the header is read, so a small file can claim the size.
  const claimed = await plainPhoto(8, 8)
  claimed.writeUInt32BE((10_001 << 16) + 10_000, claimed.indexOf(Buffer.from([0xff, 0xc0])) + 5)
  expect(await upload('/media', claimed)).toContain('100 megapixels')
  const progressive = await sharp({ create: { width: 5001, height: 5000, channels: 3, background: 'red' } })
    .jpeg({ progressive: true })
    .toBuffer()
  expect(await upload(`/media?storefront=${owner.business.slug}`, progressive)).toContain('25 megapixels')
  await owner.addPhoto(progressive)
})

it('takes a file of exactly the limit', async () => {
  const { business } = await server.signUp()
  const padded = Buffer.concat([await plainPhoto()], 10 * 1024 * 1024)
  await server.visitor().post(`/media?storefront=${business.slug}`).attach('file', padded, 'car.jpg').expect(201)
})

it("keeps a logo's transparency, and puts a photo's on white", async () => {
  const owner = await server.signUp()
  const clear = await sharp({ create: { width: 40, height: 40, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer()
  const pixel = async (path: string) => [
    ...(
      await (
        await fetchPicture((await owner.post(path).attach('file', clear, 'a.png').expect(201)).body.url)
      )
        .ensureAlpha()
        .raw()
        .toBuffer()
    ).subarray(0, 4),
  ]
  expect((await pixel('/media?use=logo'))[3]).toBe(0)
  expect(await pixel('/media')).toEqual([255, 255, 255, 255])
})

it("serves a visitor's photo only at its signed address", async () => {
  const { business } = await server.signUp()
  const { url } = (
    await server
      .visitor()
      .post(`/media?storefront=${business.slug}`)
      .attach('file', await plainPhoto(), 'mine.jpg')
      .expect(201)
  ).body
  const statuses = await Promise.all(
    [url, url.split('?')[0], url.replace('until=', 'until=9'), url.replace('private-media', 'media')].map(
      async (one) => (await fetch(one)).status,
    ),
  )
  expect(statuses).toEqual([200, 404, 404, 404])
  await server
    .visitor()
    .post('/media?storefront=nobody')
    .attach('file', await plainPhoto(), 'mine.jpg')
    .expect(404)
})

it('sweeps an upload that nothing shows, late, and keeps one that a second car still shows', async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-01T00:00:00Z')
  const unused = (await owner.post('/media').attach('file', await plainPhoto(), 'car.jpg')).body
  const photo_keys = [await owner.addPhoto()]
  const [first, second] = [await owner.addCar({ photo_keys }), await owner.addCar({ photo_keys })]
  await owner.delete(`/vehicles/${first.id}`).expect(204)
  const statuses = () => Promise.all([unused.url, second.photos[0].url].map(async (url) => (await fetch(url)).status))

  await server.setClock('2027-04-15T00:00:00Z')
  expect(await statuses()).toEqual([200, 200])
  await server.setClock('2027-06-01T00:00:00Z')
  expect(await statuses()).toEqual([404, 200])
})

it('names a bad file as the phone named it, not as its header encodes it', async () => {
  const owner = await server.signUp()
  const upload = owner.post('/media').field('file_name', 'Meu carrão.jpg')
  const { body } = await upload.attach('file', Buffer.from('text'), 'Meu%20carr%C3%A3o.jpg').expect(422)
  expect(JSON.stringify(body.error)).toContain('Meu carrão.jpg')
})
