import { type ChildProcess, spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { chmod, mkdir, readFile, rm, rmdir, writeFile } from 'node:fs/promises'
import { connect } from 'node:net'
import os from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import mongoose from 'mongoose'
import { SetupError } from '@/config/env.config'
import { logFault, logger } from '@/utils/logger'
import { findMongod } from './mongodProgram'

const REPLICA_SET = 'forecourt'
/** mongod's exit code for, among others, a folder that another mongod holds. */
const FOLDER_BUSY = 100
/** Enough for the mongod of a server that was just killed to finish stopping. */
const BUSY_WAIT_MS = 10_000
const RESTART_PAUSE_MS = 3000

/** Becomes mongod, beside a shell that stops it when our end of its input closes, which even a kill does. */
const WATCHED = 'exec 3<&0; (read -r _ <&3; kill $$) & exec "$@"'

export interface OwnDatabase {
  uri: string
  stop: () => Promise<void>
}

const uriOf = (socket: string): string => `mongodb://${encodeURIComponent(socket)}/forecourt?directConnection=true`
const addressFile = (folder: string): string => path.join(folder, 'forecourt.address')
const isRunning = (child: ChildProcess): boolean => child.exitCode === null && child.signalCode === null

/** The socket on which a folder's database last ran, and whether it still does: a kill leaves the file behind. */
const lastSocket = async (folder: string): Promise<{ socket: string; live: boolean } | null> => {
  const socket = await readFile(addressFile(folder), 'utf8').catch(() => '')
  if (!socket) {
    return null
  }
  const probe = connect({ path: socket })
  const live = await once(probe, 'connect').then(
    () => true,
    () => false,
  )
  probe.destroy()
  return { socket, live }
}

const launch = (program: string, folder: string, socket: string): ChildProcess =>
  spawn(
    'sh',
    [
      '-c',
      WATCHED,
      'sh',
      program,
      '--dbpath',
      folder,
      '--logpath',
      path.join(folder, 'mongod.log'),
      '--logappend',
      '--quiet',
      '--slowms',
      '5000',
      '--replSet',
      REPLICA_SET,
      '--bind_ip',
      socket,
      '--nounixsocket',
      '--oplogSize',
      '500',
      '--wiredTigerCacheSizeGB',
      '1',
      // An import changes pages all over the search indexes. At the default twentieth of so small a cache, each is written out again and again.
      '--wiredTigerEngineConfigString',
      'eviction_dirty_target=25,eviction_dirty_trigger=45,eviction_updates_target=20,eviction_updates_trigger=35',
      '--setParameter',
      'shutdownTimeoutMillisForSignaledShutdown=0',
      '--setParameter',
      'diagnosticDataCollectionEnabled=false',
      // Detached, so that Ctrl-C reaches the server first and it can finish its work.
    ],
    { stdio: ['pipe', 'ignore', 'ignore'], detached: true },
  )

/** Makes the server the primary of a set of one, at its present address. False when it exits first. */
const elect = async (child: ChildProcess, socket: string): Promise<boolean> => {
  const client = new mongoose.mongo.MongoClient(uriOf(socket), {
    serverSelectionTimeoutMS: 1000,
    runtimeAdapters: { os },
  })
  const set = { _id: REPLICA_SET, version: 1, members: [{ _id: 0, host: socket }] }
  const isPrimary = async (): Promise<boolean> => {
    // Asked each time: a client whose own first connection timed out stays closed.
    const admin = (await client.connect()).db('admin')
    const hello = await admin.command({ hello: 1 })
    if (hello.me !== socket) {
      const known = await client.db('local').collection('system.replset').findOne()
      await admin.command(known ? { replSetReconfig: set, force: true } : { replSetInitiate: set })
    }
    return hello.isWritablePrimary
  }
  // Each step is refused until mongod has recovered its data, however long that takes.
  while (isRunning(child) && !(existsSync(socket) && (await isPrimary().catch(() => false)))) {
    await sleep(50)
  }
  await client.close()
  return isRunning(child)
}

const bringUp = async (
  program: string,
  folder: string,
  socket: string,
  giveUpAt = Date.now() + BUSY_WAIT_MS,
): Promise<ChildProcess> => {
  const child = launch(program, folder, socket)
  if (await elect(child, socket)) {
    return child
  }
  if (child.exitCode === FOLDER_BUSY && Date.now() < giveUpAt) {
    await sleep(250)
    return bringUp(program, folder, socket, giveUpAt)
  }
  const cause =
    child.exitCode === FOLDER_BUSY
      ? 'Is another Forecourt running on the same DATA_DIR?'
      : `It exited with ${child.exitCode ?? child.signalCode}.`
  throw new SetupError(`The database did not start. ${cause} See ${path.join(folder, 'mongod.log')}`)
}

/** Runs MongoDB on a folder, as a replica set of one that only this user can reach, and restarts it if it dies. */
export const startOwnDatabase = async (folder: string): Promise<OwnDatabase> => {
  const program = await findMongod()
  // A socket's path is limited to about 100 characters, which DATA_DIR may exceed.
  const socketFolder = path.join(os.tmpdir(), `forecourt-${randomBytes(6).toString('hex')}`)
  const socket = path.join(socketFolder, 'db.sock')
  await mkdir(socketFolder, { mode: 0o700 })
  await mkdir(folder, { recursive: true })
  await chmod(folder, 0o700)

  let stopping = false
  const restart = (): void => {
    if (!stopping) {
      current = supervise()
      // What keeps it from starting, such as a full disk, may pass.
      current.catch((error: unknown) => {
        logFault('Restarting the database', error)
        setTimeout(restart, RESTART_PAUSE_MS).unref()
      })
    }
  }
  const supervise = async (): Promise<ChildProcess> =>
    (await bringUp(program, folder, socket)).once('exit', () => {
      if (!stopping) {
        logger.warn('The database stopped; starting it again')
      }
      restart()
    })
  let current = supervise()

  const stop = async (): Promise<void> => {
    stopping = true
    const child = await current.catch(() => null)
    if (child && isRunning(child)) {
      child.stdin?.end()
      await once(child, 'exit')
    }
    await rm(socketFolder, { recursive: true, force: true })
  }
  await current.catch(async (error: unknown) => {
    await stop()
    throw error
  })
  const last = await lastSocket(folder)
  if (last && !last.live) {
    await rm(last.socket, { force: true })
      .then(() => rmdir(path.dirname(last.socket)))
      .catch(() => undefined)
  }
  await writeFile(addressFile(folder), socket)
  return { uri: uriOf(socket), stop }
}

/** The address of the database that a running server has on a folder, if one has. */
export const runningDatabase = async (folder: string): Promise<string | null> => {
  const last = await lastSocket(folder)
  return last?.live ? uriOf(last.socket) : null
}
