import { spawn } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzipSync } from 'node:zlib'
import esbuild from 'esbuild'

interface Target {
  sources: string[]
  build: () => Promise<unknown>
  /** The folder of its output that browsers load. */
  served?: string
}

const SHARED = ['package-lock.json', 'scripts/build.ts', 'packages/rules/src', 'packages/contract/src']
const NOT_SOURCE = /^(node_modules|dist|android|ios|__tests__|\..*|.*\.tsbuildinfo)$/

const run = async (folder: string, command: string): Promise<void> => {
  const [code] = await once(spawn(command, { cwd: folder, shell: true, stdio: ['ignore', 2, 2] }), 'exit')
  if (code !== 0) {
    throw new Error(`"${command}" failed in ${folder}`)
  }
}

const TARGETS: Record<string, Target> = {
  server: {
    sources: ['backend/src'],
    build: () =>
      esbuild.build({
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
        banner: {
          js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
        },
      }),
  },
  storefront: {
    sources: ['frontend'],
    build: () => run('frontend', 'npm run --silent --if-present build'),
    served: 'dist/storefront/assets',
  },
  app: {
    sources: ['mobile'],
    served: 'dist/app',
    build: () => run('mobile', 'npx vite build --configLoader native'),
  },
}

const filesUnder = (source: string): string[] =>
  statSync(source).isDirectory()
    ? readdirSync(source)
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => filesUnder(path.join(source, name)))
    : [source]

/** The highest level saves little more, and would take most of the build's time. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }

/**
 * Once here, and far smaller than the server could afford to make it for each request.
 * Browsers ask for Brotli only over https.
 */
const compress = async (file: string): Promise<void> => {
  const content = readFileSync(file)
  writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }))
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, BROTLI))
}

const buildIfStale = async (name: string, { sources, build, served }: Target): Promise<void> => {
  const stamp = `dist/${name}/.built-from`
  const fingerprint = [...SHARED, ...sources]
    .flatMap(filesUnder)
    .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
    .digest('hex')
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) {
    return
  }
  console.error(`Building the ${name}…`)
  rmSync(`dist/${name}`, { recursive: true, force: true })
  await build()
  await Promise.all((served ? filesUnder(served) : []).filter((file) => /\.(js|css|ttf)$/.test(file)).map(compress))
  if (existsSync(`dist/${name}`)) {
    writeFileSync(stamp, fingerprint)
  }
}

const wanted = process.argv.slice(2)
await Promise.all(
  Object.entries(TARGETS)
    .filter(([name]) => wanted.length === 0 || wanted.includes(name))
    .map(([name, target]) => buildIfStale(name, target)),
)
