import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

export const DIST = path.resolve(fileURLToPath(import.meta.url), '../../../../dist')

const environment = (settings: Record<string, string>) => ({
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  XDG_CACHE_HOME: process.env.XDG_CACHE_HOME,
  ...settings,
})

/** Runs one of the built command's short jobs, with only the given settings. */
export const forecourt = (settings: Record<string, string>, ...args: string[]) =>
  promisify(execFile)(process.execPath, [path.join(DIST, 'server/index.js'), ...args], { env: environment(settings) })

/** Runs the built server as a real process, with only the given settings. */
export const spawnServer = async (
  settings: Record<string, string>,
  args = ['index.js', 'start'],
  { program = process.execPath, cwd = path.join(DIST, 'server') } = {},
) => {
  const child = spawn(program, args, { cwd, env: environment(settings) })
  const exited = once(child, 'close')
  let output = ''
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk
        const address = /running at (\S+)\n/.exec(output)?.[1]
        if (address) {
          resolve(address)
        }
      })
    }
    void exited.then(() => reject(new Error(output)))
  })
  const end = (signal: NodeJS.Signals) => async () => {
    child.kill(signal)
    return (await exited)[0]
  }
  return { url, pid: child.pid!, output: () => output, stop: end('SIGTERM'), kill: end('SIGKILL') }
}
