import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig, type Manifest, type UserConfig } from 'vite'

// A build made from a test run would otherwise ship React's development code, half as large again.
process.env.NODE_ENV = 'production'

const BASE = '/storefront/'
const ENTRY = 'src/main.tsx'
const OUT_DIR = fileURLToPath(new URL('../dist/storefront/', import.meta.url))

/** What every page loads first, read from the browser's build. */
const firstLoad = (): typeof FIRST_LOAD => {
  const manifest: Manifest = JSON.parse(readFileSync(`${OUT_DIR}.vite/manifest.json`, 'utf8'))
  const withImports = (name: string): string[] => [name, ...(manifest[name]?.imports ?? []).flatMap(withImports)]
  const chunks = [...new Set(withImports(ENTRY))].flatMap((name) => manifest[name] ?? [])
  return {
    scripts: chunks.map(({ file }) => BASE + file),
    styles: chunks.flatMap(({ css = [] }) => css.map((file) => BASE + file)),
  }
}

const forBrowser = (): UserConfig => ({
  build: {
    outDir: OUT_DIR,
    emptyOutDir: true,
    manifest: true,
    assetsInlineLimit: 0,
    // The zone rules are 750 kB that gzip to 35, and only the pages that show times load them.
    chunkSizeWarningLimit: 1000,
    rolldownOptions: { input: ENTRY },
  },
})

/** One file that imports nothing but Node's own modules. */
const forServer = (): UserConfig => ({
  define: { FIRST_LOAD: JSON.stringify(firstLoad()), 'process.env.NODE_ENV': '"production"' },
  ssr: { noExternal: true },
  build: {
    outDir: OUT_DIR,
    emptyOutDir: false,
    minify: true,
    rolldownOptions: { input: 'src/server.tsx', output: { codeSplitting: false } },
  },
})

export default defineConfig(({ isSsrBuild }) => ({
  base: BASE,
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  ...(isSsrBuild ? forServer() : forBrowser()),
}))
