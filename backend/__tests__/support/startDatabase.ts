import { execSync, spawn } from 'node:child_process'
import path from 'node:path'
import { createInterface } from 'node:readline'

const backend = path.resolve(__dirname, '../..')

export default async () => {
  // Some tests run the built server as a real process.
  execSync('npm run --silent build server storefront', { cwd: path.dirname(backend) })
  const child = spawn(process.execPath, ['--import', 'tsx', '__tests__/support/database.ts'], {
    cwd: backend,
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  Object.assign(globalThis, { testDatabase: child })
  for await (const line of createInterface(child.stdout)) {
    if (line.startsWith('{')) {
      const { uri, folder } = JSON.parse(line)
      Object.assign(process.env, { TEST_DATABASE_URI: uri, TEST_SCRATCH: folder })
      return
    }
  }
  throw new Error('The test database did not start')
}
