import { existsSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { URL_SCHEME } from '@farperch/mobile/src/services/widget/deepLinks'
import { colors } from '@farperch/mobile/src/theme'
import { XMLValidator } from 'fast-xml-parser'

import { APP, findFiles, MANIFEST, readManifest, readText } from './nativeFiles'

const manifest = readManifest(MANIFEST)

test.each(findFiles('android/app/src', /\.xml$/))('%s is well formed', (path) => {
  expect(XMLValidator.validate(readText(path))).toBe(true)
})

describe.each(['android/settings.gradle', 'android/app/build.gradle'])('%s', (script) => {
  const RELATIVE_PATH = /(?<=")\.\.\/[^"]+/g

  test.each([...new Set(readText(script).match(RELATIVE_PATH))])('finds %s', (path) => {
    expect(existsSync(join(APP, dirname(script), path))).toBe(true)
  })
})

test('the app has the version of the package', () => {
  const { version } = JSON.parse(readText('package.json'))

  expect(readText('android/app/build.gradle')).toContain(`versionName "${version}"`)
})

test('the launch screen has the app’s background', () => {
  expect(readText('android/app/src/main/res/values/colors.xml')).toContain(
    `"backdrop">${colors.background}<`,
  )
})

describe('the manifest', () => {
  test('asks for each permission that the app uses, and no other', () => {
    const kept = manifest['uses-permission'].filter(({ node }) => node !== 'remove')

    expect(kept.map(({ name }) => name.replace('android.permission.', ''))).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'CAMERA',
      'RECORD_AUDIO',
      'VIBRATE',
    ])
  })

  test('lets dictation see the speech recogniser', () => {
    expect(manifest.queries.intent.action.name).toBe('android.speech.RecognitionService')
  })

  test('claims the app’s URL scheme', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: { scheme: URL_SCHEME } }),
    )
  })

  test('keeps the app out of cloud backups', () => {
    expect(manifest.application.allowBackup).toBe('false')
  })
})
