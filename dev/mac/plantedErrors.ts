import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

/** These fail a demo project's build, or one of its tests, until the agent has fixed them. */
const PLANTED_ERRORS = [
  {
    file: 'Sources/TideTable.swift',
    broken: 'tides = decoded.sorted()',
    fixed: 'tides = decoded.sorted { $0.time < $1.time }',
    message: "type 'Tide' does not conform to 'Comparable'",
  },
  {
    file: 'Sources/main.swift',
    broken: 'table.next(after: .now)',
    fixed: 'forecast.next(after: .now)',
    message: "cannot find 'table' in scope",
  },
  {
    file: 'Sources/HarborKit/Berth.swift',
    broken: 'length < self.length',
    fixed: 'length <= self.length',
    failedTest: 'aBoatAsLongAsTheBerthFits()',
  },
  {
    file: 'src/waves.js',
    broken: '.sort().reverse()',
    fixed: '.sort((one, other) => other - one)',
    failedTest: 'a storm wave outranks a swell',
  },
]

/** Returns the planted errors that remain in the project, with their locations. */
export async function findPlantedErrors(projectPath: string) {
  const found = []
  for (const planted of PLANTED_ERRORS) {
    const path = join(projectPath, planted.file)
    const lines = (await readFile(path, 'utf8').catch(() => '')).split('\n')
    const index = lines.findIndex((line) => line.includes(planted.broken))

    const source = lines[index]
    if (source) {
      found.push({
        ...planted,
        path,
        source,
        line: index + 1,
        column: source.indexOf(planted.broken) + 1,
      })
    }
  }
  return found
}
