import { fc } from '../../../../../test/support/properties'
import { parseSchemes } from './buildable'
import { parseBuiltApp } from './launch'
import { parseSimulators } from './simulators'

const print = (value) => JSON.stringify(value, null, 2)
const device = (name, extras = {}) => ({ udid: name, name, state: 'Shutdown', ...extras })

function target(name, extension) {
  const buildSettings = {
    WRAPPER_EXTENSION: extension,
    TARGET_BUILD_DIR: '/built',
    FULL_PRODUCT_NAME: `${name}.${extension}`,
    PRODUCT_BUNDLE_IDENTIFIER: `com.example.${name}`,
  }
  return { target: name, buildSettings }
}

test('any schemes are read through the noise around them', () => {
  const noise = fc.array(fc.constantFrom('{ platform:iOS Simulator }', '[MT] Warning', '', 'Done'))
  const kind = fc.constantFrom('project', 'workspace')

  fc.assert(
    fc.property(fc.uniqueArray(fc.string()), kind, noise, noise, (schemes, key, before, after) => {
      const output = [...before, print({ [key]: { schemes } }), ...after].join('\r\n')

      expect(parseSchemes(output)).toEqual(schemes)
    }),
  )
})

test('output that is not JSON gets a sentence', () => {
  expect(() => parseSchemes('{\n  "project"')).toThrow('Xcode’s answer couldn’t be read')
})

test('simulators come booted first, then by system and newest runtime', () => {
  const devices = {
    'SimRuntime.watchOS-26-1': [device('Watch')],
    'SimRuntime.iOS-9-3': [device('Old'), device('Booted', { state: 'Booted' })],
    'SimRuntime.iOS-26-1': [device('New'), device('Broken', { isAvailable: false })],
    'SimRuntime.tvOS-26-1': [],
  }

  const simulators = parseSimulators(print({ devices }))

  expect(simulators.map(({ name, runtime }) => `${name}, ${runtime}`)).toEqual([
    'Booted, iOS 9.3',
    'New, iOS 26.1',
    'Old, iOS 9.3',
    'Watch, watchOS 26.1',
  ])
})

test.each([
  ['after a target that is no app', [target('Tests', 'xctest'), target('Tides', 'app')], 'Beta'],
  ['by the scheme’s name', [target('Watch', 'app'), target('Tides', 'app')], 'Tides'],
])('the app is found %s', (_how, targets, scheme) => {
  expect(parseBuiltApp(print(targets), scheme)).toMatchObject({
    path: '/built/Tides.app',
    bundleId: 'com.example.Tides',
  })
})
