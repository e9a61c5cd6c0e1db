import { basename, join } from 'node:path'

import { printBuild } from './printBuild'
import { findTests, printTests } from './printTests'

const FAILED_EXIT_CODE = 65
const NO_TESTS_EXIT_CODE = 66

/** Each scheme, with the kind of bundle that it makes. */
const SCHEMES: Record<string, Record<string, string> | undefined> = {
  Tides: { Tides: 'app', 'Tides Widget': 'appex' },
  Logbook: { Logbook: 'app' },
  HarborKit: { HarborKit: 'framework' },
}

const [homeFolder = '', ...args] = process.argv.slice(2)
const project = basename(process.cwd().replace(/\.worktrees\/.*/, ''))
const schemes = SCHEMES[project] ?? { [project]: 'app' }
const scheme = args[args.indexOf('-scheme') + 1] ?? project
const productsFolder = join(homeFolder, 'DerivedData', project, 'Debug-iphonesimulator')

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2))
}

function showBuildSettings(): void {
  const buildSettings = {
    WRAPPER_EXTENSION: schemes[scheme],
    TARGET_BUILD_DIR: productsFolder,
    FULL_PRODUCT_NAME: `${scheme}.${schemes[scheme] ?? ''}`,
    PRODUCT_BUNDLE_IDENTIFIER: `com.example.${project}`,
  }
  printJson([{ target: scheme, buildSettings }])
}

function finish(action: string, { hasPassed }: { hasPassed: boolean }): void {
  console.log(`\n** ${action} ${hasPassed ? 'SUCCEEDED' : 'FAILED'} **`)
  process.exitCode = hasPassed ? 0 : FAILED_EXIT_CODE
}

async function build(): Promise<void> {
  finish('BUILD', await printBuild(process.cwd(), scheme, productsFolder))
}

async function test(): Promise<void> {
  if ((await findTests(process.cwd())).length === 0) {
    console.error(
      `xcodebuild: error: Scheme ${scheme} is not currently configured for the test action.`,
    )
    process.exitCode = NO_TESTS_EXIT_CODE
    return
  }

  const built = await printBuild(process.cwd(), scheme, productsFolder)
  finish('TEST', built.hasPassed ? await printTests(process.cwd()) : built)
}

if (args.includes('-list')) printJson({ workspace: { schemes: Object.keys(schemes) } })
else if (args.includes('-showBuildSettings')) showBuildSettings()
else if (args.at(-1) === 'test') void test()
else void build()
