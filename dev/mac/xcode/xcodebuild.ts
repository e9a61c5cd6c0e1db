import { basename, join } from 'node:path'

import { actOutBuild } from './actOutBuild'

/** Each scheme, with the kind of bundle that it makes. */
const SCHEMES: Record<string, Record<string, string> | undefined> = {
  Tides: { Tides: 'app', 'Tides Widget': 'appex' },
  Logbook: { Logbook: 'app' },
  HarborKit: { HarborKit: 'framework' },
}

const [homeFolder = '', ...args] = process.argv.slice(2)
const project = basename(process.cwd())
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

if (args.includes('-list')) printJson({ workspace: { schemes: Object.keys(schemes) } })
else if (args.includes('-showBuildSettings')) showBuildSettings()
else void actOutBuild(process.cwd(), scheme, productsFolder)
