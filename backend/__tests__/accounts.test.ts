import { addSeller, eventually, memberOf, PASSWORD } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const refresh = (refresh_token: string) => server.visitor().post('/auth/refresh', { refresh_token })
const signIn = (email: string, password = PASSWORD) => server.visitor().post('/auth/login', { email, password })

describe('signing up', () => {
  const form = {
    name: 'Olive',
    email: ' Olive@Example.TEST ',
    password: PASSWORD,
    business: { name: 'Olive Cars', city: 'Exampleton', slug: 'olive-cars' },
  }

  it('makes an owner, whose e-mail matches in any case', async () => {
    const { body } = await server.visitor().post('/auth/signup', form).expect(201)
    expect(body.member).toMatchObject({ role: 'owner', email: 'olive@example.test' })
    expect(body.business).toMatchObject({
      plan: 'pro',
      storefront_url: `${server.url}/s/olive-cars`,
      links_are_public: false,
    })
    await signIn('OLIVE@example.test').expect(200)
    await signIn('olive@example.test', 'not the password').expect(401)
    await signIn('nobody@example.test').expect(401)
  })

  it('lets one of several who want the same e-mail or slug at once have it', async () => {
    const statuses = async (forms: object[]) =>
      (await Promise.all(forms.map((one) => server.visitor().post('/auth/signup', one))))
        .map(({ status }) => status)
        .sort()
    expect(
      await statuses(
        [1, 2, 3].map((n) => ({
          ...form,
          email: 'same@example.test',
          business: { ...form.business, slug: `slug-${n}` },
        })),
      ),
    ).toEqual([201, 409, 409])
    expect(
      await statuses(
        [1, 2, 3].map((n) => ({ ...form, email: `${n}@example.test`, business: { ...form.business, slug: 'same' } })),
      ),
    ).toEqual([201, 409, 409])
  })

  it("names each faulty field in the caller's language", async () => {
    const { body } = await server
      .visitor()
      .post('/auth/signup', { ...form, password: 'x', business: { ...form.business, time_zone: 'Mars/Base' } })
      .set('Accept-Language', 'pt-BR')
      .expect(422)
    expect(body.error.fields).toEqual({
      password: 'No mínimo 8 caracteres',
      'business.time_zone': 'Fuso horário desconhecido',
    })
  })

  it('reads the whole of a long password', async () => {
    const long = 'x'.repeat(100)
    await server
      .visitor()
      .post('/auth/signup', {
        ...form,
        email: 'long@example.test',
        password: `${long}a`,
        business: { ...form.business, slug: 'long' },
      })
      .expect(201)
    await signIn('long@example.test', `${long}b`).expect(401)
  })
})

describe('tokens', () => {
  it('survive a lost reply and two refreshes at once, and retire once a successor is used', async () => {
    const first = (await server.signUp()).session.refresh_token
    const [one, other] = await Promise.all([refresh(first).expect(200), refresh(first).expect(200)])
    await refresh(one.body.refresh_token).expect(200)
    await refresh(other.body.refresh_token).expect(200)
    await refresh(first).expect(401)
  })

  it('end at sign-out', async () => {
    const { refresh_token } = (await server.signUp()).session
    await server.visitor().post('/auth/logout', { refresh_token }).expect(204)
    await refresh(refresh_token).expect(401)
  })

  it('all end when the password is reset, by a link that works once', async () => {
    const owner = await server.signUp()
    await server.visitor().post('/auth/forgot', { email: 'nobody@example.test' }).expect(204)
    await server.visitor().post('/auth/forgot', { email: owner.member.email }).expect(204)
    const token = /token=(\S+)/.exec((await server.mailTo(owner.member.email))[0]!.text)![1]
    const { body } = await server.visitor().post('/auth/reset', { token, password: 'a new password' }).expect(200)
    await memberOf(server.url, body).get('/me').expect(200)
    await owner.get('/me').expect(401)
    await refresh(owner.session.refresh_token).expect(401)
    await server.visitor().post('/auth/reset', { token, password: 'another password' }).expect(422)
    await signIn(owner.member.email, 'a new password').expect(200)
  })
})

describe('the team', () => {
  it('takes an invite once, however its code is typed, and only from its addressee', async () => {
    const owner = await server.signUp()
    const { code } = (await owner.post('/invites', { email: 'new@example.test', role: 'seller' }).expect(201)).body
    expect((await server.mailTo('new@example.test'))[0]!.text).toContain(code)
    const accept = (email: string) =>
      server
        .visitor()
        .post('/invites/accept', { code: ` ${code.toLowerCase()} `, name: 'New', email, password: PASSWORD })
    expect((await accept('other@example.test').expect(422)).body.error.fields).toHaveProperty('email')
    expect((await accept('new@example.test').expect(201)).body.member).toMatchObject({
      role: 'seller',
      see_all: false,
      business_id: owner.business.id,
    })
    expect((await accept('new@example.test').expect(422)).body.error.fields).toHaveProperty('code')
  })

  it('keeps its last owner', async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    await owner.patch(`/members/${owner.member.id}`, { role: 'seller' }).expect(409)
    await owner.delete(`/members/${owner.member.id}?successor_id=${seller.member.id}`).expect(409)
  })

  it('holds a change of role and a removal from the next request, on an open socket too', async () => {
    const owner = await server.signUp()
    const other = await addSeller(owner, 'Second Owner', 'owner')
    const { code } = (await other.post('/invites', { email: 'backdoor@example.test', role: 'owner' }).expect(201)).body
    const { socket } = await other.listen()
    await owner.patch(`/members/${other.member.id}`, { role: 'seller' }).expect(200)
    expect((await other.patch('/business', { name: 'Mine' }).expect(403)).body.error.code).toBe('owner_only')
    await server
      .visitor()
      .post('/invites/accept', { code, name: 'X', email: 'backdoor@example.test', password: PASSWORD })
      .expect(422)

    expect((await owner.delete(`/members/${other.member.id}`).expect(422)).body.error.fields).toHaveProperty(
      'successor_id',
    )
    await owner.delete(`/members/${other.member.id}?successor_id=${owner.member.id}`).expect(204)
    await other.get('/vehicles').expect(401)
    await refresh(other.session.refresh_token).expect(401)
    await eventually(() => expect(socket.readyState).toBe(socket.CLOSED))
  })
})

describe('the business', () => {
  it('changes only what is sent, and keeps an old slug from others', async () => {
    const [owner, rival] = [await server.signUp(), await server.signUp()]
    const { body } = await owner.patch('/business', { slug: 'Fresh-Name', color: '#00aa55' }).expect(200)
    expect(body).toEqual({
      ...owner.business,
      slug: 'fresh-name',
      color: '#00AA55',
      storefront_url: `${server.url}/s/fresh-name`,
    })
    expect((await owner.get('/business')).body).toEqual(body)
    await rival.patch('/business', { slug: owner.business.slug }).expect(409)
    await owner.patch('/business', { slug: owner.business.slug }).expect(200)
  })

  it('locks its currency and unit once it has a car', async () => {
    const owner = await server.signUp()
    await owner.patch('/business', { currency: 'eur' }).expect(200)
    await owner.addCar()
    await owner.patch('/business', { currency: 'EUR' }).expect(200)
    expect((await owner.patch('/business', { currency: 'BRL' }).expect(409)).body.error.code).toBe('units_locked')
    await owner.patch('/business', { distance_unit: 'km' }).expect(409)
  })
})
