import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import mongoose from 'mongoose'
import { loadSettings } from '@/config/env.config'
import { migrate } from '@/setup/migrations'
import { clientOf, eventually, memberOf, signUpAt } from './support/client'
import { forecourt, spawnServer } from './support/process'
import { freshSettings, scratchFolder } from './support/settings'

jest.setTimeout(180_000)

it('backs up a server under writes, and restores it whole into an empty folder only', async () => {
  const [settings, elsewhere] = [freshSettings({ MONGODB_URI: '' }), freshSettings({ MONGODB_URI: '' })]
  const file = path.join(scratchFolder(), 'backup.tgz')
  let server = await spawnServer(settings)
  try {
    const owner = await signUpAt(server.url)
    const car = await owner.addCarWithPhoto({ description: 'Ünïcode\u2028on\ntwo lines' })
    const photo = await (await fetch(car.photos[0].url)).arrayBuffer()
    let backingUp = true
    const writes = (async () => {
      for (let n = 100; backingUp && n < 1000; n++) {
        await owner.post('/leads', { name: `Customer ${n}`, phone: `2025550${n}` }).expect(201)
      }
    })()
    await forecourt(settings, 'backup', file).finally(() => {
      backingUp = false
    })
    await writes
    expect(statSync(file).mode & 0o077).toBe(0)
    await expect(forecourt(settings, 'backup', file)).rejects.toThrow('must be a new file')
    await expect(forecourt(settings, 'restore', file)).rejects.toThrow('is not empty')
    await server.stop()

    const half = path.join(scratchFolder(), 'half.tgz')
    writeFileSync(half, readFileSync(file).subarray(0, statSync(file).size / 2))
    await expect(forecourt(elsewhere, 'restore', half)).rejects.toThrow('is not a whole Forecourt backup')
    expect(readdirSync(elsewhere.DATA_DIR!)).toEqual([])

    await forecourt(elsewhere, 'restore', file)
    const { url } = server
    server = await spawnServer(elsewhere)
    // The old token still works, so the secret came too.
    const restored = memberOf(server.url, owner.session)
    const { body } = await restored.get(`/vehicles/${car.id}`).expect(200)
    expect(body).toEqual(JSON.parse(JSON.stringify(car).replaceAll(url, server.url)))
    expect(await (await fetch(body.photos[0].url)).arrayBuffer()).toEqual(photo)

    // The board's totals are kept apart from the leads, so they agree only if both were read at one instant.
    const exported = (await restored.get('/leads/export').expect(200)).text.match(/Customer \d+/g)!
    expect((await restored.get('/leads/board')).body.columns[0].count).toBe(exported.length)
  } finally {
    await server.stop()
  }
})

it('sets a plan and a password under a running server', async () => {
  const settings = freshSettings()
  const server = await spawnServer(settings)
  try {
    const owner = await signUpAt(server.url)
    await forecourt(settings, 'plan', owner.business.slug, 'free')
    await eventually(async () => expect((await owner.get('/business')).body.plan).toBe('free'))
    expect((await owner.get('/channels')).body.items.filter(({ state }: any) => state === 'unavailable')).toHaveLength(
      3,
    )
    await expect(forecourt(settings, 'plan', 'nobody', 'pro')).rejects.toThrow(
      'No business has the storefront address "nobody"',
    )

    const password = /password: (\S+)/.exec(
      (await forecourt(settings, 'password', owner.member.email.toUpperCase())).stdout,
    )![1]
    await owner.get('/me').expect(401)
    await clientOf(server.url).post('/auth/login', { email: owner.member.email, password }).expect(200)
    await expect(forecourt({ DATA_DIR: scratchFolder() }, 'password', 'a@example.test')).rejects.toThrow(
      'There is no Forecourt data',
    )
  } finally {
    await server.stop()
  }
})

it('runs the migrations that data lacks, in order and once, and refuses data of a newer format', async () => {
  const settings = freshSettings()
  loadSettings(settings)
  const client = new mongoose.mongo.MongoClient(settings.MONGODB_URI!, { runtimeAdapters: { os } })
  try {
    const ran: number[] = []
    const steps = [2, 3].map((format) => async () => void ran.push(format))
    await migrate(client.db(), [])
    await migrate(client.db(), steps)
    await migrate(client.db(), steps)
    expect(ran).toEqual([2, 3])

    await expect(spawnServer(settings)).rejects.toThrow('This data is in format 3, from a newer Forecourt')
    expect((await client.db().collections()).map(({ collectionName }) => collectionName)).toEqual(['meta'])
  } finally {
    await client.close()
  }
})
