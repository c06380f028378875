// The app's web build. Phones are bundled by Metro, which cannot leave out the unused parts of a library.
import babel from '@rolldown/plugin-babel'
import { defineConfig } from 'vite'
import { VitePWA } from 'vite-plugin-pwa'
import usedIcons from './bundler/usedIcons.js'

// A build made from a test run would otherwise ship React's development code.
process.env.NODE_ENV = 'production'

const BASE_PATH = '/app'
const ACCENT = '#c2500a'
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

/** A phone holds every screen and runs one when it is opened. A browser fetches each as a script of its own. */
const fetchScreens = {
  name: 'fetch-screens',
  transform: {
    filter: { id: /\/navigation\/screenFiles\.ts$/ },
    handler: (code) => ({ code: code.replaceAll('require(', 'import('), map: null }),
  },
}

const SCRIPTS = [
  // Two files of Expo's call eval, which would stop the names in the whole first script from being shortened.
  { name: 'eval', test: /uuid\/index\.web|fetchThenEvalJs/ },
  { name: 'first', tags: ['$initial'] },
  // What many screens use goes in one file, or there would be a hundred small ones.
  { name: 'shared', minShareCount: 3, test: (file) => !/reanimated|worklets|gesture-handler|hammerjs/.test(file) },
]

/** What lets a browser install the app and open it offline. navigation/web/offline.ts starts the worker. */
const INSTALLABLE = {
  injectRegister: false,
  manifest: {
    name: 'Forecourt',
    short_name: 'Forecourt',
    description: 'Your stock, your Stories and your customers, in one place.',
    // Without a closing slash, since Home's address has none.
    scope: BASE_PATH,
    theme_color: ACCENT,
    background_color: ACCENT,
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  includeManifestIcons: false,
  workbox: {
    globPatterns: ['index.html', 'assets/*'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    // The scope also covers routes of the API, such as /appointments, which are not screens.
    navigateFallbackAllowlist: [/^\/app($|[/?])/],
    // A new release serves the next start. An open page runs on with the scripts that it has already fetched.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
}

export default defineConfig(async () => ({
  base: `${BASE_PATH}/`,
  publicDir: 'assets/web',
  logLevel: 'error',
  plugins: [
    replaceFiles(await usedIcons()),
    fetchScreens,
    babel({ include: ANIMATED, exclude: [], plugins: [WORKLETS] }),
    VitePWA(INSTALLABLE),
  ],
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
      // So that importing one part of the kit does not bring all of it.
      treeshake: { moduleSideEffects: [{ test: /\/components\/kit\//, sideEffects: false }] },
      output: { codeSplitting: { groups: SCRIPTS } },
    },
  },
}))
