import { readdir, readFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { findPlantedErrors } from '../plantedErrors'

const STEP_MS = 300
const UNMUTATED = 'var peak'

/** Logbook's build is a long one, for trying Stop, a lost connection and a log past its limit. */
const LONG_BUILD = { project: 'Logbook', files: 4000, stepMs: 5 }

interface Issue {
  path: string
  line: number
  column: number
  message: string
  source: string
}

function printIssue(severity: string, { path, line, column, message, source }: Issue): void {
  console.log(`${path}:${line}:${column}: ${severity}: ${message}`)
  console.log(`${source}\n${'^'.padStart(column)}`)
}

async function findWarnings(path: string): Promise<Issue[]> {
  const message = "variable 'peak' was never mutated; consider changing to 'let' constant"
  const lines = (await readFile(path, 'utf8')).split('\n')

  return lines.flatMap((source, index) => {
    const column = source.indexOf(UNMUTATED) + 1
    return column > 0 ? [{ path, line: index + 1, column, message, source }] : []
  })
}

async function listSources(projectPath: string): Promise<string[]> {
  const names = await readdir(projectPath, { recursive: true })
  return names
    .filter((name) => name.endsWith('.swift') && !/^(?:Tests|Package)/.test(name))
    .toSorted()
    .map((name) => join(projectPath, name))
}

/** Prints a build's log at a build's pace. It fails for as long as a planted error remains. */
export async function printBuild(projectPath: string, scheme: string, productsFolder: string) {
  const project = basename(projectPath)
  const errors = (await findPlantedErrors(projectPath)).filter(
    (error) => error.failedTest === undefined,
  )

  async function step(name: string, path: string, command: string, stepMs = STEP_MS) {
    const escapedPath = path.replaceAll(' ', '\\ ')
    console.log(`\n${name} ${escapedPath} (in target '${scheme}' from project '${project}')`)
    console.log(`    cd ${projectPath}\n    ${command} ${escapedPath}`)
    await sleep(stepMs)
  }

  const compile = (path: string, stepMs?: number) =>
    step('SwiftCompile normal arm64', path, 'builtin-swiftTaskExecution -primary-file', stepMs)

  for (const phase of ['Resolve Package Graph', 'ComputeTargetDependencyGraph']) {
    console.log(phase)
    await sleep(STEP_MS)
  }

  for (const path of await listSources(projectPath)) {
    await compile(path)
    for (const warning of await findWarnings(path)) printIssue('warning', warning)
    for (const error of errors) if (error.path === path) printIssue('error', error)
  }

  const generatedFiles = project === LONG_BUILD.project ? LONG_BUILD.files : 0
  for (let number = 1; number <= generatedFiles; number += 1) {
    await compile(join(productsFolder, `Chart${number}.swift`), LONG_BUILD.stepMs)
  }

  if (errors.length > 0) return { hasPassed: false }

  await step('Ld', join(productsFolder, scheme), '/usr/bin/clang -o')
  await step('CodeSign', join(productsFolder, scheme), '/usr/bin/codesign --sign -')
  return { hasPassed: true }
}
