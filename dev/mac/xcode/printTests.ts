import { readdir, readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { findPlantedErrors } from '../plantedErrors'

const TEST_MS = 300
const TEST_FUNCTION = /^@Test func (\w+\(\))/

/** Finds each `@Test` function, and its expectation on the next line. */
export async function findTests(projectPath: string) {
  const names = await readdir(projectPath, { recursive: true })
  const tests = []
  for (const file of names.filter((name) => /^Tests.*\.swift$/.test(name))) {
    const lines = (await readFile(join(projectPath, file), 'utf8')).split('\n')
    for (const [index, line] of lines.entries()) {
      const name = TEST_FUNCTION.exec(line)?.[1]
      const place = `${basename(file)}:${index + 2}:3`
      if (name) tests.push({ name, place, expectation: lines[index + 1]?.trim() ?? '' })
    }
  }
  return tests
}

/** Prints a run of Swift Testing. A test fails for as long as its planted bug remains. */
export async function printTests(projectPath: string): Promise<{ hasPassed: boolean }> {
  const failingTests = (await findPlantedErrors(projectPath)).map(({ failedTest }) => failedTest)

  console.log('Testing started\n◇ Test run started.')
  for (const { name, place, expectation } of await findTests(projectPath)) {
    console.log(`◇ Test ${name} started.`)
    await sleep(TEST_MS)
    if (failingTests.includes(name)) {
      const condition = expectation.slice('#expect('.length, -1)
      console.log(`✘ Test ${name} recorded an issue at ${place}: Expectation failed: ${condition}`)
      console.log(`✘ Test ${name} failed after 0.300 seconds with 1 issue.`)
    } else {
      console.log(`✔ Test ${name} passed after 0.300 seconds.`)
    }
  }
  return { hasPassed: failingTests.length === 0 }
}
