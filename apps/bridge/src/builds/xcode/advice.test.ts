import { ADVICE, adviseDownload, findAdvice } from './advice'

const MAC = '{ platform:macOS, arch:arm64, id:0001, name:My Mac }'
const TV = '{ platform:tvOS Simulator, id:0002, OS:26.1, name:Apple TV }'
const missing = (platform) =>
  `{ platform:${platform}, name:Any ${platform} Device, error:${platform} 26.1 is not installed. Please download and install the platform }`

function adviseFor(wanted, available, ineligible) {
  const lines = [
    'xcodebuild: error: Unable to find a destination matching the provided destination specifier:',
    `\t\t{ platform:${wanted}, id:0003 }`,
    '\tAvailable destinations for the "Tides" scheme:',
    ...available,
    '\tIneligible destinations for the "Tides" scheme:',
    ...ineligible,
  ]
  return findAdvice(lines.join('\n'), 70)
}

test('a scheme that builds only for the Mac is told to choose My Mac', () => {
  expect(adviseFor('iOS Simulator', [MAC], [])).toBe(ADVICE.onlyForMac)
})

test('a missing platform that nobody asked for is not blamed', () => {
  expect(adviseFor('watchOS Simulator', [TV], [missing('iOS')])).toBe(ADVICE.wrongDestination)
})

test('the missing platform that was asked for is named', () => {
  expect(adviseFor('watchOS Simulator', [], [missing('watchOS')])).toBe(adviseDownload('watchOS'))
})

test('an ineligible destination does not explain some other failure', () => {
  expect(findAdvice(`${missing('iOS')}\nxcodebuild: error: Timed out`, 70)).toBeUndefined()
})

test('a platform that an embedded app needs is named', () => {
  const output =
    'xcodebuild: error: This scheme builds an embedded Apple Watch app. watchOS 26.1 must be installed in order to run the scheme'

  expect(findAdvice(output, 70)).toBe(adviseDownload('watchOS'))
})
