// The app's web build. Phones are bundled by Metro, which cannot leave out the unused parts of a library.
import babel from '@rolldown/plugin-babel'
import { defineConfig } from 'vite'
import usedIcons from './bundler/usedIcons.js'

// A build made from a test run would otherwise ship React's development code.
process.env.NODE_ENV = 'production'

const BASE_PATH = '/app'
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json']

/** Reanimated learns which values an animation depends on from its Babel plugin. Only these folders animate. */
const ANIMATED = /\/screens\/(leads\/board|stock|stories)\/|\/react-native-reorderable-list\//
const WORKLETS = ['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]

/** Bundles other files in place of some: the cut-down icon font and its table of names. */
const replaceFiles = (replacements) => ({
  name: 'replace-files',
  enforce: 'pre',
  resolveId: {
    filter: { id: /MaterialCommunityIcons\.(json|ttf)$/ },
    async handler(source, importer) {
      const found = await this.resolve(source, importer)
      return replacements[found.id]
    },
  },
})

export default defineConfig(async () => ({
  base: `${BASE_PATH}/`,
  publicDir: false,
  logLevel: 'error',
  plugins: [replaceFiles(await usedIcons()), babel({ include: ANIMATED, exclude: [], plugins: [WORKLETS] })],
  resolve: {
    alias: { '@': import.meta.dirname, 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
  },
  // What Expo's own bundler gives to a browser's code.
  define: {
    global: 'globalThis',
    __DEV__: 'false',
    'process.env.EXPO_OS': JSON.stringify('web'),
    'process.env.EXPO_BASE_URL': JSON.stringify(BASE_PATH),
    'process.env.APP_MANIFEST': JSON.stringify({ extra: { sentryDsn: process.env.SENTRY_DSN } }),
  },
  build: {
    outDir: '../dist/app',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native's libraries ship JSX in .js files, and import types as if they were values.
      moduleTypes: { '.js': 'jsx' },
      shimMissingExports: true,
      // Two files of Expo's call eval, which would stop the names in the whole first script from being shortened.
      output: { codeSplitting: { groups: [{ name: 'eval', test: /uuid\/index\.web|fetchThenEvalJs/ }] } },
    },
  },
}))
