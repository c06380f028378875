import { spawn } from 'node:child_process'
import { reachableUrl } from '../backend/src/config/address'

// A phone needs an address that it can reach, which is the one that `npm start` prints.
const { EXPO_PUBLIC_API_URL, PUBLIC_URL, HOST, PORT } = process.env
const server = EXPO_PUBLIC_API_URL || PUBLIC_URL || reachableUrl(HOST || undefined, Number(PORT) || undefined)

console.log(`The app will use the server at ${server}; run "npm start" beside this.`)
spawn('npx', ['expo', 'start', ...process.argv.slice(2)], {
  cwd: 'mobile',
  stdio: 'inherit',
  env: { ...process.env, PORT: undefined, EXPO_PUBLIC_API_URL: server },
}).on('exit', (code) => process.exit(code ?? 0))
