import everyday from './jest.config.js'

const backend = everyday.projects.find(({ displayName }) => displayName === 'backend')

// These spend most of their time waiting, so two run at once on any machine.
export default {
  ...backend,
  displayName: 'faults',
  testMatch: ['<rootDir>/__tests__/faults/*.faults.ts'],
  testTimeout: 300_000,
  maxWorkers: 2,
  verbose: true,
}
