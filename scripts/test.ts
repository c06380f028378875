import { spawnSync } from 'node:child_process'
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

interface Count {
  passed: number
  failed: number
}

const TYPED = ['packages/rules', 'packages/contract', 'backend', 'frontend', 'mobile', 'bench', 'scripts']

const scratch = mkdtempSync(path.join(os.tmpdir(), 'forecourt-test-'))
const report = path.join(scratch, 'report.json')
const total: Count = { passed: 0, failed: 0 }

/** Runs one step. A step that fails counts as a failure even when it reports no failed test. */
const step = (command: string, count?: (report: string) => Count): void => {
  console.log(`\n> ${command}`)
  rmSync(report, { force: true })
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  })
  const { passed, failed } =
    count && existsSync(report) ? count(readFileSync(report, 'utf8')) : { passed: 0, failed: 0 }
  total.passed += passed
  total.failed += status === 0 ? failed : Math.max(1, failed)
}

const jest = (options: string): void =>
  step(`jest ${options} --json --outputFile ${report}`, (text) => {
    const { numPassedTests, numFailedTests } = JSON.parse(text)
    return { passed: numPassedTests, failed: numFailedTests }
  })

if (process.argv.includes('faults')) {
  jest('--config jest.faults.config.js')
} else {
  step('eslint . --cache')
  TYPED.forEach((folder) => step(`tsc -p ${folder}`))
  jest('--config jest.config.js')
  jest('--config mobile/jest.config.js')
  step('playwright test --config e2e --reporter list,json', (text) => {
    const { expected, unexpected, flaky } = JSON.parse(text).stats
    return { passed: expected + flaky, failed: unexpected }
  })
}

rmSync(scratch, { recursive: true })
console.log(`\n${total.passed} passed, ${total.failed} failed`)
process.exitCode = total.failed === 0 ? 0 : 1
