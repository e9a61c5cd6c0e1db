// Builds what a release build would, short of the native code: both bundles, their Hermes
// bytecode and the generated native interfaces.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import { dirname, join, relative } from 'node:path'

const REPOSITORY = join(__dirname, '..')
const APP = join(REPOSITORY, 'apps/mobile')
const OUTPUT = join(REPOSITORY, 'dist')

const NOT_FOR_RELEASE =
  /^(dev|test|bench)\/|\.test\.|node_modules\/(react-native-web|react-dom|sql\.js)\//

const packageFolder = (name: string) => dirname(require.resolve(`${name}/package.json`))

function run(command: string, ...args: string[]): void {
  execFileSync(command, args, { cwd: APP, stdio: ['ignore', 'ignore', 'inherit'] })
}

function refuseStandIns(sourceMap: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as { sources: string[] }
  const strays = sources
    .map((path) => relative(REPOSITORY, path))
    .filter((path) => NOT_FOR_RELEASE.test(path))
  if (strays.length > 0) throw new Error(`The release bundle holds:\n${strays.join('\n')}`)
}

function bundle(platform: string): void {
  const script = join(OUTPUT, `${platform}.js`)
  const sourceMap = `${script}.map`
  const flags = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ]
  const outputs = [
    '--bundle-output',
    script,
    '--sourcemap-output',
    sourceMap,
    '--assets-dest',
    OUTPUT,
  ]
  run(
    process.execPath,
    join(packageFolder('react-native'), 'cli.js'),
    'bundle',
    ...flags,
    ...outputs,
  )
  refuseStandIns(sourceMap)

  const bytecode = join(OUTPUT, `${platform}.hbc`)
  const system = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
  const compiler = join(packageFolder('hermes-compiler'), 'hermesc', system, 'hermesc')
  run(compiler, '-O', '-w', '-emit-binary', '-out', bytecode, script)

  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB of bytecode`)
}

function generateNativeInterfaces(): void {
  const generator = join(packageFolder('react-native'), 'scripts/generate-codegen-artifacts.js')
  run(process.execPath, generator, '-p', APP, '-t', 'all', '-o', join(OUTPUT, 'codegen'))
  console.log('codegen: done')
}

mkdirSync(OUTPUT, { recursive: true })
bundle('ios')
bundle('android')
generateNativeInterfaces()
