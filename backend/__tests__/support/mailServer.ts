import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { settings } from '@/config/env.config'
import { runDueJobs } from '@/jobs'
import { freePort } from './installation'

const PASSWORD = 'p@ss:w/rd'

/** Points the server of `useServer` at a mail server on loopback, which wants a password and behaves as `mood` says. */
export const useMailServer = () => {
  let port: number
  let server: SMTPServer | undefined

  const mail = {
    mood: 'taking' as 'taking' | 'refusing' | 'hanging',
    received: [] as { to: string[]; raw: string }[],
    start: async () => {
      server = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onAuth: ({ username, password }, _session, done) =>
          done(password === PASSWORD ? null : new Error('Wrong password'), { user: username }),
        onRcptTo: (_address, _session, done) => {
          if (mail.mood !== 'hanging') {
            done(mail.mood === 'refusing' ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null)
          }
        },
        onData: async (stream, { envelope }, done) => {
          mail.received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) })
          done()
        },
      })
      await once(server.listen(port, '127.0.0.1'), 'listening')
    },
    stop: () => new Promise<void>((resolve) => server!.close(resolve)),
  }

  beforeEach(async () => {
    port = await freePort()
    settings.SMTP_URL = `smtp://dealer:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`
    Object.assign(mail, { mood: 'taking', received: [] })
    await mail.start()
  })
  afterEach(async () => {
    await runDueJobs()
    await mail.stop()
  })
  return mail
}
