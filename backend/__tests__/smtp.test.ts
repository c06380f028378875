import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { eventually, signUpAt } from './support/client'
import { useProcesses } from './support/installation'
import { freshSettings, scratchFolder } from './support/settings'

jest.setTimeout(60_000)

const { later, startNode } = useProcesses()
const PASSWORD = 'p@ss:w/rd'

const folder = scratchFolder()
const certificate = path.join(folder, 'cert.pem')
const MAKE_CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1'
beforeAll(() => void execFileSync('openssl', MAKE_CERTIFICATE.split(' '), { cwd: folder, stdio: 'ignore' }))

/** Has a server send an invite through a mail server that takes a password only over TLS. */
const inviteThrough = async (scheme: 'smtps' | 'smtp', more: Record<string, string>) => {
  const received: { secure: boolean; user: unknown; raw: string }[] = []
  const mailServer = new SMTPServer({
    secure: scheme === 'smtps',
    key: readFileSync(path.join(folder, 'key.pem')),
    cert: readFileSync(certificate),
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      done(password === PASSWORD ? null : new Error('Wrong password'), { user: username }),
    onData: async (stream, { secure, user }, done) => {
      received.push({ secure, user, raw: await text(stream) })
      done()
    },
  })
  // A client that distrusts the certificate hangs up in the handshake.
  mailServer.on('error', () => undefined)
  await once(mailServer.listen(0, '127.0.0.1'), 'listening')
  later(() => new Promise<void>((resolve) => mailServer.close(resolve)))

  const { port } = mailServer.server.address() as AddressInfo
  const SMTP_URL = `${scheme}://dealer:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`
  const server = await startNode(freshSettings({ SMTP_URL, MAIL_FROM: 'Cars <cars@example.test>', ...more }))
  const owner = await signUpAt(server.url)
  const { code } = (await owner.post('/invites', { email: 'new@example.test', role: 'seller' }).expect(201)).body
  return { server, received, code }
}

it.each(['smtps', 'smtp'] as const)('sends mail encrypted and signed in, through an %s:// address', async (scheme) => {
  const { received, code } = await inviteThrough(scheme, { NODE_EXTRA_CA_CERTS: certificate })
  await eventually(() =>
    expect(received).toEqual([{ secure: true, user: 'dealer', raw: expect.stringContaining(code) }]),
  )
  expect(received[0]!.raw).toContain('From: Cars <cars@example.test>')
})

it('sends nothing to a mail server whose certificate it cannot trust, and logs why without the password', async () => {
  const { server, received } = await inviteThrough('smtps', {})
  await eventually(() => expect(server.output()).toMatch(/was not sent.*self.signed certificate/))
  expect(received).toEqual([])
  expect(server.output()).not.toMatch(/p(@|%40)ss/)
})
