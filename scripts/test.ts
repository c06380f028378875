// Runs the project's checks side by side, and ends on one line that counts them.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

interface Count {
  passed: number
  failed: number
}

interface Step {
  command: string
  /** Reads the JSON report that a test runner wrote to $REPORT. */
  count?: (report: string) => Count
}

const TYPED = ['packages/rules', 'packages/contract', 'backend', 'frontend', 'mobile', 'bench', 'scripts']

const jest = (options: string): Step => ({
  command: `jest ${options} --json --outputFile "$REPORT"`,
  count: (report) => {
    const { numPassedTests, numFailedTests } = JSON.parse(report)
    return { passed: numPassedTests, failed: numFailedTests }
  },
})

const sourceChecks: Step[] = [
  { command: 'prettier --check --cache .' },
  { command: 'eslint --cache .' },
  { command: 'npm run --silent lint:imports' },
  ...TYPED.map((folder) => ({ command: `tsc -p ${folder}` })),
]
const rulesAndApi = jest('--config jest.config.js')
const phoneApp = jest('--config mobile/jest.config.js --maxWorkers 1')
const browser: Step = {
  command: 'PLAYWRIGHT_JSON_OUTPUT_FILE="$REPORT" playwright test --config e2e --reporter list,json',
  count: (report) => {
    const { expected, unexpected } = JSON.parse(report).stats
    return { passed: expected, failed: unexpected }
  },
}

/**
 * A suite's rounds run one after another. Within a round, the lists run side by side and each list's steps in order.
 */
const SUITES: Record<string, Step[][][]> = {
  quick: [[sourceChecks, [rulesAndApi]]],
  // The browser tests get a round with little else in it, since a starved browser misses a gesture's timing.
  all: [
    [sourceChecks, [rulesAndApi]],
    [[browser], [phoneApp]],
  ],
  faults: [[[jest('--config jest.faults.config.js')]]],
}

const scratch = mkdtempSync(path.join(os.tmpdir(), 'forecourt-test-'))
const total: Count = { passed: 0, failed: 0 }
let started = 0

/** Runs one step, and prints its output in one piece. A step that fails counts as a failure even if no test did. */
const run = async ({ command, count }: Step): Promise<void> => {
  const report = path.join(scratch, `${++started}.json`)
  const start = Date.now()
  const child = spawn(`${command} 2>&1`, { shell: true, stdio: 'pipe', env: { ...process.env, REPORT: report } })
  const [output, [status]] = await Promise.all([child.stdout.toArray(), once(child, 'close')])
  const seconds = Math.round((Date.now() - start) / 1000)
  process.stdout.write(`> ${command} (${seconds} s)\n${Buffer.concat(output)}`)

  const counted = count && existsSync(report) ? count(readFileSync(report, 'utf8')) : { passed: 0, failed: 0 }
  total.passed += counted.passed
  total.failed += status === 0 ? counted.failed : Math.max(1, counted.failed)
}

const runInOrder = async (steps: Step[]): Promise<void> => {
  for (const step of steps) {
    await run(step)
  }
}

const [name = 'all'] = process.argv.slice(2)
const suite = SUITES[name]
if (!suite) {
  throw new Error(`There is no suite "${name}"; choose from ${Object.keys(SUITES).join(', ')}.`)
}
console.log("Each step's output appears when it ends.")
for (const round of suite) {
  await Promise.all(round.map(runInOrder))
}
rmSync(scratch, { recursive: true })
console.log(`\n${total.passed} passed, ${total.failed} failed`)
process.exitCode = total.failed === 0 ? 0 : 1
