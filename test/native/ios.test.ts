import { existsSync } from 'node:fs'
import { basename, join, relative } from 'node:path'

import { PBXFileReference, XcodeProject } from '@bacons/xcode'
import { URL_SCHEME } from '@farperch/mobile/src/services/widget/deepLinks'
import { fonts } from '@farperch/mobile/src/theme'
import { SERVICE_TYPE } from '@farperch/protocol'

import { APP, findFiles, readPlist, readText } from './nativeFiles'

const TARGETS = ['Farperch', 'FarperchWidget']

const project = XcodeProject.open(join(APP, 'ios/Farperch.xcodeproj/project.pbxproj'))
const info = readPlist('ios/Farperch/Info.plist')

const findTarget = (name) =>
  project.rootObject.props.targets.find(({ props }) => props.name === name)
const pathsIn = (phase) =>
  phase.props.files.map(({ props }) => relative(APP, props.fileRef.getRealPath()))

describe('the Xcode project', () => {
  test('names only files that exist, apart from those that CocoaPods writes', () => {
    const paths = [...project.values()]
      .filter((object) => PBXFileReference.is(object) && object.props.sourceTree === '<group>')
      .map((file) => file.getRealPath())

    expect(paths.filter((path) => !existsSync(path) && !path.includes('/Pods/'))).toEqual([])
  })

  test('builds the widget with the app', () => {
    const [dependency] = findTarget('Farperch').props.dependencies

    expect(dependency.props.target.props.name).toBe('FarperchWidget')
  })

  test('embeds the widget as a plug-in', () => {
    const PLUG_INS = 13
    const { buildPhases } = findTarget('Farperch').props
    const embed = buildPhases.find(({ props }) => props.dstSubfolderSpec === PLUG_INS)

    expect(embed.props.files[0].props.fileRef.props.path).toBe('FarperchWidget.appex')
  })

  test('leaves the team to the user’s own file', () => {
    expect(readText('ios/Farperch.xcodeproj/project.pbxproj')).not.toContain('DEVELOPMENT_TEAM')
  })

  test('has the version of the package', () => {
    const { version } = JSON.parse(readText('package.json'))

    expect(readText('ios/Farperch.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`)
  })
})

describe.each(TARGETS)('the target %s', (name) => {
  const target = findTarget(name)
  const targetInfo = readPlist(`ios/${name}/Info.plist`)

  test('compiles every source file of its own folder and the shared one', () => {
    const sources = [name, 'Shared'].flatMap((folder) => findFiles(`ios/${folder}`, /\.(swift|m)$/))

    expect(pathsIn(target.getSourcesBuildPhase()).sort()).toEqual(sources.sort())
  })

  test('bundles its fonts and the privacy manifest', () => {
    const bundled = pathsIn(target.getResourcesBuildPhase()).map((path) => basename(path))

    expect(bundled).toEqual(
      expect.arrayContaining([...targetInfo.UIAppFonts, 'PrivacyInfo.xcprivacy']),
    )
  })

  describe.each(target.props.buildConfigurationList.props.buildConfigurations)(
    'in $props.name',
    ({ props: { buildSettings } }) => {
      test('takes its id from the user’s bundle id', () => {
        expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toMatch(/^\$\(FARPERCH_BUNDLE_ID\)/)
      })

      test('is entitled to the app group that the app writes to', () => {
        const entitlements = readPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`)
        const [group] = entitlements['com.apple.security.application-groups']

        expect([targetInfo.FarperchAppGroup, info.FarperchAppGroup]).toEqual([group, group])
      })
    },
  )
})

describe('Info.plist', () => {
  test('explains each permission that the app uses, and no other', () => {
    const sentence = expect.stringMatching(/^Farperch .+\.$/)
    const explained = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))

    expect(Object.fromEntries(explained)).toEqual({
      NSCameraUsageDescription: sentence,
      NSLocalNetworkUsageDescription: sentence,
      NSMicrophoneUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence,
      NSSpeechRecognitionUsageDescription: sentence,
    })
  })

  test('lets the app browse for the bridge', () => {
    expect(info.NSBonjourServices).toEqual([`_${SERVICE_TYPE}._tcp`])
  })

  test('claims the app’s URL scheme', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([URL_SCHEME])
  })

  test('registers every font of the theme', () => {
    const files = Object.values(fonts).map((name) => `${name}.ttf`)

    expect(info.UIAppFonts).toEqual(files.sort())
  })

  test('lets the mirror turn to landscape', () => {
    expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeRight')
  })
})
