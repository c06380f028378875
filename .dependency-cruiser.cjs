// Run from backend/ and from mobile/, each of which has its own `@/`. ESLint holds the layers; this holds the areas.
const AREAS = process.cwd().endsWith('backend') ? 'src/services' : 'screens'

module.exports = {
  forbidden: [
    { name: 'no-cycle-of-files', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'no-cycle-of-areas',
      comment: 'Two areas may not need each other; see docs/developer/overview.md.',
      severity: 'error',
      scope: 'folder',
      from: { path: `^${AREAS}/[^/]+$` },
      to: { path: `^${AREAS}/[^/]+$`, circular: true },
    },
  ],
  options: {
    includeOnly: `^${AREAS}/`,
    tsConfig: { fileName: 'tsconfig.json' },
  },
}
