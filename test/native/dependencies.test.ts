import { execFileSync, spawnSync } from 'node:child_process'
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

import { APP, MANIFEST, readManifest, readText, REPOSITORY } from './nativeFiles'

const NODE_MODULES = join(REPOSITORY, 'node_modules')
const BLUR = '@react-native-community/blur'
const REPORTS_TO_ITS_MAKER = /google\.?mlkit|firebase|play-services|sentry/i

const nativeLibraries = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
  (name) => ['ios', 'android'].some((folder) => existsSync(join(NODE_MODULES, name, folder))),
)

// CocoaPods and Gradle run this same command to learn what to link.
const { dependencies: linked } = JSON.parse(
  execFileSync(process.execPath, [join(NODE_MODULES, 'react-native/cli.js'), 'config'], {
    cwd: APP,
    encoding: 'utf8',
  }),
)

function androidFiles(name, ...paths) {
  return paths.map((path) => join(NODE_MODULES, name, 'android', path)).filter(existsSync)
}

const permissionsIn = (path) => readManifest(path)['uses-permission']?.map(({ name }) => name) ?? []

describe.each(nativeLibraries)('%s', (name) => {
  test('autolinks on each system that uses it', () => {
    expect(linked[name].platforms).toMatchObject({
      ios: { podspecPath: expect.any(String) },
      android: name === BLUR ? null : { sourceDir: expect.any(String) },
    })
  })

  test('brings no Android permission that our manifest does not keep or remove', () => {
    const manifests = androidFiles(
      name,
      'src/main/AndroidManifest.xml',
      'src/main/AndroidManifestNew.xml',
    )

    expect(permissionsIn(MANIFEST)).toEqual(
      expect.arrayContaining(manifests.flatMap(permissionsIn)),
    )
  })

  test('brings no SDK that reports to its maker', () => {
    const gradleFiles = androidFiles(name, 'build.gradle', 'build.gradle.kts')
    const buildFiles = [linked[name].platforms.ios.podspecPath, ...gradleFiles]

    expect(buildFiles.filter((path) => REPORTS_TO_ITS_MAKER.test(readText(path)))).toEqual([])
  })
})

test.each(readdirSync(join(REPOSITORY, 'patches')))('the install has applied %s', (patch) => {
  const undo = spawnSync('git', ['apply', '--reverse', '--check', `patches/${patch}`], {
    cwd: REPOSITORY,
    encoding: 'utf8',
  })

  expect(undo).toMatchObject({ status: 0, stderr: '' })
})
