import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { readdir, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import mongoose from 'mongoose'
import { SetupError } from '@/config/env.config'
import { logFault, logger } from '@/utils/logger'
import { newSocket, recordSocket, uriOf } from './databaseSocket'
import { diskSpace, makePrivateFolder, MEGABYTE } from './disk'
import { findMongod } from './mongodProgram'

const REPLICA_SET = 'forecourt'
/** mongod's exit code for, among others, a folder that another mongod holds. */
const FOLDER_BUSY = 100
/** Enough for the mongod of a server that was just killed to finish stopping. */
const BUSY_WAIT_MS = 10_000
const RESTART_PAUSE_MS = 3000

/** MongoDB builds no index with less, and its journal alone takes 200 MB. */
const LEAST_FREE_MB = 500
const NEEDS_ROOM = `It needs ${LEAST_FREE_MB} MB of free disk. Free some, or set DATA_DIR to another disk.`

/**
 * A shell script that runs mongod and stops it when the script's input closes.
 * The system closes that input when this process ends, even by a kill, so no database is left running.
 */
const STOP_WITH_US = 'exec 3<&0; (read -r _ <&3; kill $$) & exec "$@"'

export interface OwnDatabase {
  uri: string
  stop: () => Promise<void>
}

const isRunning = (child: ChildProcess): boolean => child.exitCode === null && child.signalCode === null

/** Whether a folder's disk has the room that MongoDB needs to start. */
export const hasRoomForDatabase = async (folder: string): Promise<boolean> =>
  (await diskSpace(folder)).free >= LEAST_FREE_MB * MEGABYTE

const launch = (program: string, folder: string, socket: string): ChildProcess =>
  spawn(
    'sh',
    [
      '-c',
      STOP_WITH_US,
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
      // An import changes pages all over the search indexes.
      // At the default twentieth of so small a cache, each is written out again and again.
      '--wiredTigerEngineConfigString',
      'eviction_dirty_target=25,eviction_dirty_trigger=45,eviction_updates_target=20,eviction_updates_trigger=35',
      '--setParameter',
      'shutdownTimeoutMillisForSignaledShutdown=0',
      '--setParameter',
      'diagnosticDataCollectionEnabled=false',
    ],
    // Detached, so that Ctrl-C reaches the server first and it can finish its work.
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

const whyItExited = async (child: ChildProcess, folder: string): Promise<string> => {
  if (!(await hasRoomForDatabase(folder))) {
    return NEEDS_ROOM
  }
  return child.exitCode === FOLDER_BUSY
    ? 'Is another Forecourt running on the same DATA_DIR?'
    : `It exited with ${child.exitCode ?? child.signalCode}.`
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
  const cause = await whyItExited(child, folder)
  throw new SetupError(`The database did not start. ${cause} See ${path.join(folder, 'mongod.log')}`)
}

/** Runs MongoDB on a folder, as a replica set of one that only this user can reach, and restarts it if it dies. */
export const startOwnDatabase = async (folder: string): Promise<OwnDatabase> => {
  await makePrivateFolder(folder)
  const isFirstStart = (await readdir(folder)).length === 0
  if (isFirstStart && !(await hasRoomForDatabase(folder))) {
    throw new SetupError(`The database cannot be made in ${folder}. ${NEEDS_ROOM}`)
  }
  const program = await findMongod()
  const socket = await newSocket(folder)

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
    await rm(path.dirname(socket), { recursive: true, force: true })
  }
  await current.catch(async (error: unknown) => {
    await stop()
    throw error
  })
  await recordSocket(folder, socket)
  return { uri: uriOf(socket), stop }
}
