import { spawn } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import esbuild from 'esbuild'

interface Target {
  sources: string[]
  build: () => Promise<unknown>
}

const SHARED = ['package-lock.json', 'scripts/build.ts', 'packages/rules/src', 'packages/contract/src']
const NOT_SOURCE = /^(node_modules|dist|android|ios|__tests__|\..*|.*\.tsbuildinfo)$/

const run = async (folder: string, command: string, env: Record<string, string> = {}): Promise<void> => {
  const [code] = await once(spawn(command, { cwd: folder, shell: true, stdio: ['ignore', 2, 2], env: { ...process.env, ...env } }), 'exit')
  if (code !== 0) {
    throw new Error(`"${command}" failed in ${folder}`)
  }
}

const TARGETS: Record<string, Target> = {
  server: {
    sources: ['backend/src'],
    build: () => esbuild.build({
      entryPoints: { index: 'backend/src/index.ts', standin: 'backend/src/standin/index.ts' },
      outdir: 'dist/server',
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      minifyWhitespace: true,
      lineLimit: 200,
      // The root package depends on just what cannot be bundled: native code, and packages that read their own files.
      external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
      banner: { js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);' },
    }),
  },
  storefront: { sources: ['frontend'], build: () => run('frontend', 'npm run --silent --if-present build') },
  app: {
    sources: ['mobile'],
    build: () => run('mobile', 'npx expo export --platform web --output-dir ../dist/app', { FORECOURT_WEB: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }),
  },
}

const filesUnder = (source: string): string[] => (statSync(source).isDirectory()
  ? readdirSync(source).filter((name) => !NOT_SOURCE.test(name)).sort().flatMap((name) => filesUnder(path.join(source, name)))
  : [source])

const buildIfStale = async (name: string, { sources, build }: Target): Promise<void> => {
  const stamp = `dist/${name}/.built-from`
  const fingerprint = [...SHARED, ...sources].flatMap(filesUnder).reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256')).digest('hex')
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) {
    return
  }
  console.error(`Building the ${name}…`)
  rmSync(`dist/${name}`, { recursive: true, force: true })
  await build()
  if (existsSync(`dist/${name}`)) {
    writeFileSync(stamp, fingerprint)
  }
}

const wanted = process.argv.slice(2)
await Promise.all(Object.entries(TARGETS).filter(([name]) => wanted.length === 0 || wanted.includes(name)).map(([name, target]) => buildIfStale(name, target)))
