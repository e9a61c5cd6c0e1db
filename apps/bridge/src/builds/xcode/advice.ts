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
  wrongSimulator: 'This scheme can’t be built for that simulator. Choose another simulator.',
  packages:
    'The project’s packages couldn’t be resolved. Check their addresses, and that the Mac can reach them.',
  nothingToRun:
    'It built, but this scheme has no app to run. Choose an app’s scheme, or use Build.',
} as const

/** The first that matches wins, so a cause comes before its symptom. */
const SIGNS: [RegExp, string][] = [
  [/xcodebuild'? requires Xcode|unable to find utility "simctl"/, ADVICE.onlyCommandLineTools],
  [/no developer tools were found|invalid active developer path/i, ADVICE.noXcode],
  [/(?:not agreed|Agreeing) to the Xcode.{0,30} license/, ADVICE.licence],
  [/xcodebuild -runFirstLaunch/, ADVICE.firstLaunch],
  [/OS [\d.]+ (?:is not|must be) installed|No (?:available )?simulator runtime/, ADVICE.noRuntime],
  [/^Invalid device: /m, ADVICE.simulatorGone],
  [/Unable to find a (?:destination|device) matching/, ADVICE.wrongSimulator],
  [/does not contain a scheme named/, ADVICE.schemeGone],
  [/Could not resolve package dependencies/, ADVICE.packages],
]

const ADVICE_BY_EXIT_CODE = new Map<number | null, string>([
  [69, ADVICE.licence],
  [70, ADVICE.noRuntime],
  [72, ADVICE.onlyCommandLineTools],
])

/** What to do about a tool's failure, where the Mac's set-up is to blame. */
export function findAdvice(output: string, exitCode: number | null): string | undefined {
  return SIGNS.find(([sign]) => sign.test(output))?.[1] ?? ADVICE_BY_EXIT_CODE.get(exitCode)
}

export function describeExit(tool: string, exitCode: number | null): string {
  return exitCode === null
    ? `\`${tool}\` was ended on the Mac, or couldn’t start.`
    : `\`${tool}\` exited with code ${exitCode}.`
}
