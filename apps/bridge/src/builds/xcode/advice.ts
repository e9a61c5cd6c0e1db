export const ADVICE = {
  noXcode: 'Xcode isn’t installed on this Mac. Install it from the App Store and open it once.',
  onlyCommandLineTools:
    'This Mac is set to use only the Command Line Tools. Install Xcode, then run `sudo xcode-select -s /Applications/Xcode.app` on the Mac.',
  licence: 'Xcode’s licence hasn’t been accepted. Run `sudo xcodebuild -license` on the Mac.',
  firstLaunch: 'Xcode hasn’t finished setting up. Run `xcodebuild -runFirstLaunch` on the Mac.',
  noRuntime:
    'A simulator runtime is missing. Add one in Xcode’s Settings, or run `xcodebuild -downloadPlatform iOS` on the Mac.',
  noSchemes:
    'This project has no schemes. In Xcode, add one under Product › Scheme › Manage Schemes.',
  schemeGone: 'That scheme is no longer in the project. Choose another scheme.',
  simulatorGone: 'That simulator is no longer on the Mac. Choose another simulator.',
  wrongDestination: 'This scheme can’t be built for that destination. Choose another one.',
  onlyForMac: 'This scheme builds only for the Mac. Choose My Mac as its destination.',
  notAMacApp: 'It built, but only Xcode can start an iPhone app on the Mac. Choose a simulator.',
  noTests:
    'This scheme has no tests. Choose another, or add some in Xcode under Product › Scheme › Edit Scheme.',
  untrustedMacro:
    'A package’s macro or plug-in isn’t trusted yet. Build once in Xcode on the Mac, click that error, and choose Trust & Enable.',
  packages:
    'The project’s packages couldn’t be resolved. Check their addresses, and that the Mac can reach them.',
  nothingToRun:
    'It built, but this scheme has no app to run. Choose an app’s scheme, or use Build.',
} as const

/** The first match wins, so a cause is listed before its symptom. */
const ADVICE_BY_PATTERN: [RegExp, string][] = [
  [/xcodebuild'? requires Xcode|unable to find utility "simctl"/, ADVICE.onlyCommandLineTools],
  [/no developer tools were found|invalid active developer path/i, ADVICE.noXcode],
  [/(?:not agreed|Agreeing) to the Xcode.{0,30} license/, ADVICE.licence],
  [/xcodebuild -runFirstLaunch/, ADVICE.firstLaunch],
  [/No (?:available )?simulator runtime/, ADVICE.noRuntime],
  [/^Invalid device: /m, ADVICE.simulatorGone],
  [/must be enabled before it can be used/, ADVICE.untrustedMacro],
  [/not currently configured for the test action|no test bundles available/, ADVICE.noTests],
  [/does not contain a scheme named/, ADVICE.schemeGone],
  [/Could not resolve package dependencies/, ADVICE.packages],
]

const ADVICE_BY_EXIT_CODE = new Map<number | null, string>([
  [69, ADVICE.licence],
  [72, ADVICE.onlyCommandLineTools],
])

const NO_SUCH_DESTINATION = /Unable to find a (?:destination|device) matching/
/** Xcode lists the requested destination, then the available and the ineligible ones. */
const DESTINATION = /\{ (?:generic:\d, )?platform:(\w+).*/g
const MISSING_PLATFORM = /\b([a-z]+OS) [\d.]+ (?:is not|must be) installed/

export function adviseDownload(platform: string): string {
  return `The ${platform} platform is missing. Add it in Xcode’s Settings, or run \`xcodebuild -downloadPlatform ${platform}\` on the Mac.`
}

/** A missing platform is blamed only if it is the requested one. */
function adviseOnDestination(output: string): string {
  const [wanted, ...listed] = [...output.matchAll(DESTINATION)].map(([text, platform = '']) => ({
    platform,
    isAvailable: !text.includes('error:'),
    isMissing: MISSING_PLATFORM.test(text),
  }))
  const available = listed.filter(({ isAvailable }) => isAvailable).map(({ platform }) => platform)
  const missing = listed.find((each) => each.isMissing && each.platform === wanted?.platform)
  if (missing && !available.includes(missing.platform)) return adviseDownload(missing.platform)

  const isOnlyForMac =
    available.includes('macOS') && available.every((each) => /macOS|DriverKit/.test(each))
  return isOnlyForMac && wanted?.platform !== 'macOS' ? ADVICE.onlyForMac : ADVICE.wrongDestination
}

/** Returns advice if a tool's failure was caused by the Mac's set-up. */
export function findAdvice(output: string, exitCode: number | null): string | undefined {
  if (NO_SUCH_DESTINATION.test(output)) return adviseOnDestination(output)

  // Xcode also lists problems with destinations that were not requested.
  const relevant = output.replace(DESTINATION, '')
  const missingPlatform = MISSING_PLATFORM.exec(relevant)?.[1]
  if (missingPlatform) return adviseDownload(missingPlatform)

  return (
    ADVICE_BY_PATTERN.find(([pattern]) => pattern.test(relevant))?.[1] ??
    ADVICE_BY_EXIT_CODE.get(exitCode)
  )
}

export function describeExit(tool: string, exitCode: number | null): string {
  return exitCode === null
    ? `\`${tool}\` was ended on the Mac, or couldn’t start.`
    : `\`${tool}\` exited with code ${exitCode}.`
}
