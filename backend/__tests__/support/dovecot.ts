import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { chmodSync, chownSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { connect } from 'node:net'
import os from 'node:os'
import path from 'node:path'
import { ImapFlow } from 'imapflow'
import { eventually } from './client'
import { freePort } from './installation'

export const MAIL_PASSWORD = 'mailbox secret'

const idOf = (flag: string, ...user: string[]) => execFileSync('id', [flag, ...user], { encoding: 'utf8' }).trim()

/** Dovecot refuses to read mail as root, so root runs it under the accounts that its package makes. */
const accounts = () => {
  const me = os.userInfo().username
  return me === 'root'
    ? { mail: 'nobody', internal: 'dovecot', login: 'dovenull' }
    : { mail: me, internal: me, login: me }
}

const configOf = (folder: string, port: number) => {
  const { mail, internal, login } = accounts()
  return `
    base_dir = ${folder}/run
    state_dir = ${folder}/state
    log_path = ${folder}/log
    protocols = imap
    listen = 127.0.0.1
    ssl = required
    ssl_cert = <${folder}/cert.pem
    ssl_key = <${folder}/key.pem
    default_internal_user = ${internal}
    default_internal_group = ${idOf('-gn', internal)}
    default_login_user = ${login}
    first_valid_uid = 1
    auth_failure_delay = 0
    mail_location = maildir:${folder}/mail/%n
    passdb {
      driver = passwd-file
      args = ${folder}/users
    }
    userdb {
      driver = static
      args = uid=${idOf('-u', mail)} gid=${idOf('-g', mail)} home=${folder}/mail/%n
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = 0
      }
      inet_listener imaps {
        port = ${port}
      }
    }
  `
}

/**
 * Runs Dovecot on loopback, with a folder, a certificate and a port of its own.
 * A server trusts it through NODE_EXTRA_CA_CERTS.
 */
export const startDovecot = async () => {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'forecourt-imap-'))
  const file = (name: string) => path.join(folder, name)
  const port = await freePort()
  chmodSync(folder, 0o755)
  mkdirSync(file('mail'))
  chownSync(file('mail'), Number(idOf('-u', accounts().mail)), Number(idOf('-g', accounts().mail)))
  const certify = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=test-mail'
  const names = ['-addext', 'subjectAltName=IP:127.0.0.1', '-keyout', file('key.pem'), '-out', file('cert.pem')]
  execFileSync('openssl', [...certify.split(' '), ...names], { stdio: 'ignore' })
  writeFileSync(file('dovecot.conf'), configOf(folder, port))

  const passwords = new Map(Array.from({ length: 20 }, (_, place) => [`leads${place}@dealer.example`, MAIL_PASSWORD]))
  const unused = [...passwords.keys()]
  const writeUsers = () => {
    writeFileSync(file('users'), [...passwords].map(([user, password]) => `${user}:{PLAIN}${password}\n`).join(''))
    chmodSync(file('users'), 0o644)
  }

  let stop = async () => {}
  const start = async () => {
    writeUsers()
    const child = spawn('/usr/sbin/dovecot', ['-F', '-c', file('dovecot.conf')], {
      stdio: ['ignore', 'ignore', 'inherit'],
    })
    const exited = once(child, 'exit')
    stop = async () => {
      child.kill()
      await exited
    }
    await eventually(async () => {
      const socket = connect(port, '127.0.0.1')
      await once(socket, 'connect')
      socket.destroy()
    })
  }
  await start()

  /** A mailbox that no other test uses. */
  const newMailbox = () => {
    const user = unused.pop()!
    /** Acts as the mailbox's owner would, in a mail program. */
    const act = async <Result>(work: (client: ImapFlow) => Promise<Result>) => {
      const auth = { user, pass: passwords.get(user) }
      const tls = { ca: readFileSync(file('cert.pem')) }
      const client = new ImapFlow({ host: '127.0.0.1', port, secure: true, auth, tls, logger: false })
      await client.connect()
      return work(client).finally(() => client.logout())
    }
    return {
      form: { host: '127.0.0.1', port, user, password: MAIL_PASSWORD },
      act,
      deliver: (mail: string, { folder = 'INBOX', at = new Date() } = {}) =>
        act((client) => client.append(folder, mail.replace(/\r?\n/g, '\r\n'), [], at)),
      changePassword: async (password: string) => {
        passwords.set(user, password)
        await stop()
        await start()
      },
    }
  }

  return {
    certificate: file('cert.pem'),
    log: () => readFileSync(file('log'), 'utf8'),
    newMailbox,
    start,
    stop: () => stop(),
    discard: async () => {
      await stop()
      rmSync(folder, { recursive: true, force: true })
    },
  }
}

export type Dovecot = Awaited<ReturnType<typeof startDovecot>>
