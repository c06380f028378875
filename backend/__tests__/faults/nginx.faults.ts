import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import request from 'supertest'
import which from 'which'
import { eventually } from '../support/client'
import { freePort, useProcesses } from '../support/installation'
import { DIST } from '../support/process'
import { scratchFolder } from '../support/settings'

const { later } = useProcesses()
const withNginx = which.sync('nginx', { nothrow: true }) ? it : it.skip

withNginx('logs no token through the shipped nginx file, even while the server is down', async () => {
  const folder = scratchFolder()
  const inFolder = (name: string) => path.join(folder, name)
  const makeCertificate = 'req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem -subj /CN=test'
  execFileSync('openssl', makeCertificate.split(' '), { cwd: folder, stdio: 'ignore' })
  const port = await freePort()
  const site = readFileSync(path.join(DIST, '../deploy/nginx.conf'), 'utf8')
    .replace('listen 80', `listen unix:${inFolder('plain.sock')}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:4000', `unix:${inFolder('nothing.sock')}`)
    .replace(/\/etc\/letsencrypt\/live\/[^/]+|\/var\/log\/nginx/g, folder)
  writeFileSync(
    inFolder('nginx.conf'),
    `user ${os.userInfo().username}; daemon off; pid ${inFolder('pid')}; events {} http { ${site} }`,
  )
  const nginx = spawn('nginx', ['-e', inFolder('error.log'), '-c', inFolder('nginx.conf'), '-g', 'error_log stderr;'])
  let errors = ''
  nginx.stderr.on('data', (chunk) => (errors += chunk))
  later(() => nginx.kill() && once(nginx, 'close'))

  for (const address of ['/ws?token=SECRET', '/feeds/SECRET.csv']) {
    await eventually(() => request(`https://127.0.0.1:${port}`).get(address).disableTLSCerts().expect(502))
  }
  const logged = () => readFileSync(inFolder('forecourt.log'), 'utf8')
  await eventually(() => expect(logged()).toContain('/feeds'))
  expect(logged() + errors).not.toContain('SECRET')
})
