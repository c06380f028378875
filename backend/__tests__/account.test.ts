import { settings } from '@/config/env.config'
import { addSeller, memberOf, PASSWORD, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const NEW_PASSWORD = 'another long password'
const signIn = (email: string, password = PASSWORD) => server.visitor().post('/auth/login', { email, password })
const refresh = ({ refresh_token }: any) => server.visitor().post('/auth/refresh', { refresh_token })
const leave = (member: TestMember, more = {}) => member.post('/me/deletion', { current_password: PASSWORD, ...more })

it('asks for the password before any change to an account, without ending the sign-in', async () => {
  const owner = await server.signUp()
  const wrong = { current_password: 'a guess' }
  for (const request of [
    owner.put('/me/password', { ...wrong, new_password: NEW_PASSWORD }),
    owner.put('/me/email', { ...wrong, email: 'thief@example.test' }),
    leave(owner, { ...wrong, delete_business: true }),
  ]) {
    expect((await request.expect(422)).body.error.fields).toEqual({ current_password: 'This is not your password.' })
  }
  await signIn(owner.member.email).expect(200)
})

it('changes a password, signs out every other device, and takes a repeat after a lost answer', async () => {
  const owner = await server.signUp()
  const otherDevice = (await signIn(owner.member.email)).body
  const body = {
    current_password: PASSWORD,
    new_password: NEW_PASSWORD,
    keep_refresh_token: owner.session.refresh_token,
  }
  await owner.put('/me/password', body).expect(204)

  await server.visitor(otherDevice.access_token).get('/me').expect(401)
  await refresh(otherDevice).expect(401)
  await memberOf(server.url, (await refresh(owner.session).expect(200)).body)
    .put('/me/password', body)
    .expect(204)
  await signIn(owner.member.email).expect(401)
  await signIn(owner.member.email, NEW_PASSWORD).expect(200)
})

it('changes an e-mail to a free one, tells the former address, and ends its reset link', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()]
  const former = owner.member.email
  const change = (email: string) => owner.put('/me/email', { current_password: PASSWORD, email })
  await server.visitor().post('/auth/forgot', { email: former })
  expect((await change(stranger.member.email).expect(409)).body.error.code).toBe('email_taken')
  expect((await change(` New-${former}`).expect(200)).body.email).toBe(`new-${former}`)
  await change(`new-${former}`).expect(200)

  await signIn(former).expect(401)
  await signIn(`new-${former}`).expect(200)
  const mail = (await server.mailTo(former)).map(({ text }) => text)
  expect(mail.filter((text) => text.includes(`new-${former}`))).toHaveLength(1)
  const token = /token=(\S+)/.exec(mail.join('\n'))![1]
  await server.visitor().post('/auth/reset', { token, password: NEW_PASSWORD }).expect(422)
})

it("deletes a seller's account, and gives their leads to the owner", async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const { id } = (await seller.post('/leads', { name: 'Ana Example', phone: '2025550143' }).expect(201)).body
  expect((await leave(seller, { delete_business: true }).expect(409)).body.error.code).toBe('other_owner')
  await leave(seller).expect(204)

  await seller.get('/me').expect(401)
  await signIn(seller.member.email).expect(401)
  expect((await owner.get(`/leads/${id}`)).body.assigned_member_id).toBe(owner.member.id)
})

it('lets one of two owners who leave at once go, and deletes no business unasked', async () => {
  const owner = await server.signUp()
  const second = await addSeller(owner, 'Otto Owner', 'owner')
  const answers = await Promise.all([leave(owner), leave(second)])
  expect(answers.map(({ body }) => body.error?.code).sort()).toEqual(['last_owner', undefined])
  await server.visitor().get(`/public/${owner.business.slug}/vehicles`).expect(200)
})

it('lets someone who made a business by mistake delete it and accept their invite, in their own language', async () => {
  const [owner, mistaken] = [await server.signUp(), await server.signUp()]
  const { email } = mistaken.member
  const { code } = (await owner.post('/invites', { email, role: 'seller' })).body
  const accept = () =>
    server.visitor().post('/invites/accept', { code, email, name: 'Sam', password: PASSWORD, language: 'pt' })
  expect((await accept().expect(409)).body.error.message).toContain('If you made a business by mistake')
  await leave(mistaken, { delete_business: true }).expect(204)
  expect((await accept().expect(201)).body.member).toMatchObject({ business_id: owner.business.id, language: 'pt' })
})

it("says what is stored at /privacy, or leads to the operator's own policy", async () => {
  expect((await server.visitor().get('/privacy?language=pt').expect(200)).text).toContain('por até 7 dias')
  settings.PRIVACY_URL = `${server.url}/policy`
  await server.visitor().get('/privacy').expect(302).expect('Location', settings.PRIVACY_URL)
})
