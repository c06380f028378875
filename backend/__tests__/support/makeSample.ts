// `npm run sample`: stores the demo as a backup in the present format, beside what the API said of
// it, for later releases to open.
import { existsSync } from 'node:fs'
import { chmod, mkdir, readdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import mongoose from 'mongoose'
import sharp from 'sharp'
import { dataPath, loadSettings } from '@/config/env.config'
import { runDueJobs, stopJobs } from '@/jobs'
import CarChange from '@/models/CarChange'
import { newId } from '@/models/fields'
import Handover from '@/models/Handover'
import Mailbox from '@/models/Mailbox'
import Rotation from '@/models/Rotation'
import WantedNews from '@/models/WantedNews'
import * as PasswordService from '@/services/accounts/PasswordService'
import { LATEST_FORMAT } from '@/setup/migrations'
import { startServer } from '@/setup/server'
import { playDemo } from '@/standin/demo'
import { startProvider } from '@/standin/provider'
import { createScratch } from '@/standin/scratch'
import { now } from '@/utils/clock'
import { seal } from '@/utils/secrets'
import { clientOf, memberOf, PASSWORD, signUpAt } from './client'
import { freePort } from './installation'
import { forecourt } from './process'
import { playSecondEvents } from './sampleHistory'

const EMAIL = 'owner@demo.example'
const LISTS = [
  'vehicles',
  'leads',
  'members',
  'invites',
  'channels',
  'stories',
  'publications',
  'appointments',
  'appraisals',
  'partnerships',
  'notifications',
]
const SINGLES = ['business', 'home', 'availability', 'partner-terms', 'chatbot']
/** What a later release must still say. It is free to reword its texts and to change its addresses. */
const FACT =
  /^(\d+|id|name|phone|email|make|model|stage|state|status|kind|role|storage_key|enabled|greeting|weekday|new_leads|overdue_follow_ups)$|_(id|at|cents|pct)$/

const factsOf = (answer: unknown): string =>
  JSON.stringify(answer, (key, value) =>
    value === null || (typeof value !== 'object' && !FACT.test(key)) ? undefined : value,
  )

const shrinkPictures = async () => {
  for (const name of (await readdir(dataPath('media'), { recursive: true })).filter((file) => path.extname(file))) {
    await writeFile(dataPath('media', name), await sharp(dataPath('media', name)).resize(48).toBuffer())
  }
}

const [scratch, provider, port] = [await createScratch(), await startProvider(), await freePort()]
const url = `http://127.0.0.1:${port}`
const settings = {
  HOST: '127.0.0.1',
  PORT: String(port),
  PUBLIC_URL: url,
  DATA_DIR: scratch.folder,
  RATE_LIMIT_FACTOR: '1000',
  CONNECTOR_ALLOW_HOSTS: '127.0.0.1',
}
loadSettings(settings)
const { stop } = await startServer()
try {
  const file = path.join(import.meta.dirname, `../samples/format-${LATEST_FORMAT}`)
  if (existsSync(`${file}.tgz`)) {
    throw new Error(
      `${file}.tgz exists. A released format's sample is never made again; delete it first if this format is not released.`,
    )
  }
  await playDemo(url, provider)
  await PasswordService.replace((await PasswordService.memberByEmail(EMAIL))!, PASSWORD)
  const owner = memberOf(
    url,
    (await clientOf(url).post('/auth/login', { email: EMAIL, password: PASSWORD }).expect(200)).body,
  )
  await playSecondEvents(owner, new Date())
  await runDueJobs()
  await stopJobs()

  // With the jobs stopped, these leave the rows that otherwise last only a moment.
  await owner
    .post('/invites', { email: 'invited@demo.example', role: 'seller' })
    .set('Idempotency-Key', 'sample')
    .expect(201)
  await CarChange.create({ business_id: owner.business.id, vehicle_id: newId(), run_at: now() })
  const { id: carId } = await owner.addCar()
  await WantedNews.create({
    business_id: owner.business.id,
    what: 'arrived',
    first_vehicle_id: carId,
    last_vehicle_id: carId,
    run_at: now(),
  })
  await Rotation.create({ _id: owner.business.id, business_id: owner.business.id, leads_given: 1 })
  await Mailbox.create({
    ...{ _id: owner.business.id, business_id: owner.business.id, state: 'connected', failures: 0, checked_at: now() },
    ...{ host: '127.0.0.1', port: 993, user: 'leads@demo.example', password: seal(PASSWORD), folder: 'INBOX' },
    ...{ uid_validity: '1', last_uid: 0, started_at: now(), caught_up_at: now() },
  })
  await Handover.create({
    business_id: owner.business.id,
    former_id: newId(),
    former_name: 'Fran Former',
    successor_id: owner.member.id,
    run_at: now(),
  })
  const leaver = await signUpAt(url, { name: 'Gone Motors' })
  await leaver.post('/me/deletion', { current_password: PASSWORD, delete_business: true }).expect(204)
  for (const model of Object.values(mongoose.models)) {
    if (!(await model.exists({}))) {
      throw new Error(`The sample has no ${model.modelName}; add one here or to the demo.`)
    }
  }

  const read = async (address: string) => (await owner.get(address).expect(200)).body
  const ofLeads = (await read('/leads?limit=100')).items.flatMap(({ id }: any) => [
    `/leads/${id}/activities`,
    `/leads/${id}/proposals`,
    `/leads/${id}/opportunities`,
    `/leads/${id}/tasks`,
    `/leads/${id}/purchases`,
    `/messages?thread_kind=lead&thread_id=${id}`,
  ])
  const lines: string[] = []
  for (const address of [
    ...LISTS.map((list) => `/${list}?limit=100`),
    ...SINGLES.map((single) => `/${single}`),
    ...ofLeads,
  ]) {
    lines.push(`${JSON.stringify(address)}: ${factsOf(await read(address))}`)
  }
  await shrinkPictures()
  await mkdir(path.dirname(file), { recursive: true })
  await forecourt(settings, 'backup', `${file}.tgz`)
  await chmod(`${file}.tgz`, 0o644)
  await writeFile(
    `${file}.json`,
    `{"made_at": "${now().toISOString()}", "email": "${EMAIL}", "answers": {\n${lines.join(',\n')}\n}}\n`,
  )
  console.log(`Made ${file}.tgz and .json`)
} finally {
  await stop()
  await provider.stop()
  await scratch.discard()
}
