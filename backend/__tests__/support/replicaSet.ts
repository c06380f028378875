import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import os from 'node:os'
import mongoose from 'mongoose'
import { findMongod } from '@/setup/mongodProgram'
import { eventually } from './client'
import { freePort } from './installation'
import { scratchFolder } from './settings'

const connect = (uri: string) =>
  new mongoose.mongo.MongoClient(uri, { serverSelectionTimeoutMS: 60_000, runtimeAdapters: { os } }).connect()

const startMember = async () => {
  const [program, folder, port] = [await findMongod(), scratchFolder(), await freePort()]
  let child: ChildProcess
  let exited: Promise<unknown>
  const start = () => {
    const options = [
      '--replSet',
      'test',
      '--bind_ip',
      '127.0.0.1',
      '--nounixsocket',
      '--oplogSize',
      '50',
      '--wiredTigerCacheSizeGB',
      '0.25',
    ]
    child = spawn(program, ['--dbpath', folder, '--port', String(port), ...options], { stdio: 'ignore' })
    exited = once(child, 'exit')
  }
  start()
  return {
    host: `127.0.0.1:${port}`,
    start,
    kill: () => {
      child.kill('SIGKILL')
      return exited
    },
    /** Keeps its connections open, and answers none. */
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),
  }
}

/** Starts a replica set on loopback, as an operator would give one in MONGODB_URI. */
export const startReplicaSet = async (size: number, later: (step: () => unknown) => void) => {
  const members = await Promise.all(Array.from({ length: size }, startMember))
  members.forEach(({ kill }) => later(kill))
  const first = await connect(`mongodb://${members[0]!.host}/?directConnection=true`)
  const set = {
    _id: 'test',
    members: members.map(({ host }, _id) => ({ _id, host })),
    settings: { electionTimeoutMillis: 5000 },
  }
  await eventually(() => first.db('admin').command({ replSetInitiate: set }), 60_000).finally(() => first.close())

  const uri = `mongodb://${members.map(({ host }) => host).join()}/forecourt?replicaSet=test`
  const client = await connect(uri)
  later(() => client.close())
  const primary = async () => {
    const { me } = await client.db().command({ hello: 1 })
    return members.find(({ host }) => host === me)!
  }
  return { uri, client, primary }
}
