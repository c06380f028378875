const path = require('node:path')

const inPackage = (name, file) => path.join(path.dirname(require.resolve(`${name}/package.json`)), file)

/** Packages that ship only as ES modules, or untranspiled. */
const TRANSFORMED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  'jose',
  'nanoid',
  'uuid',
  'country-to-currency',
  '@formatjs',
]

const on = (platform) => {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/__tests__/*.test.ts?(x)'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`, ...preset.transformIgnorePatterns.slice(1)],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Node's builds, so that the app talks to a real server.
      '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
      '^ws$': inPackage('ws', 'index.js'),
    },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/phone.ts'],
  }
}

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/__tests__/support/startStandin.js',
  globalTeardown: '<rootDir>/__tests__/support/stopStandin.js',
  projects: [on('ios'), on('android')],
}
