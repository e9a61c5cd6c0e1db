import { FarperchError, type Simulator } from '@farperch/protocol'
import * as v from 'valibot'

import { compareNaturally } from '../../system/naturalOrder'
import { ADVICE } from './advice'
import { parseToolJson, type XcodeTools } from './tools'

const deviceSchema = v.object({
  udid: v.string(),
  name: v.string(),
  state: v.string(),
  isAvailable: v.optional(v.boolean(), true),
})
const deviceListSchema = v.object({ devices: v.record(v.string(), v.array(deviceSchema)) })

/** "com.apple.CoreSimulator.SimRuntime.iOS-26-1" is "iOS 26.1". */
function nameRuntime(identifier: string): string {
  const [system = '', ...version] = identifier.slice(identifier.lastIndexOf('.') + 1).split('-')
  return `${system === 'xrOS' ? 'visionOS' : system} ${version.join('.')}`
}

const systemOf = ({ runtime }: Simulator) => runtime.slice(0, runtime.indexOf(' '))

function compareSimulators(one: Simulator, other: Simulator): number {
  return (
    Number(other.isBooted) - Number(one.isBooted) ||
    compareNaturally(systemOf(one), systemOf(other)) ||
    compareNaturally(other.runtime, one.runtime)
  )
}

/** Sorts booted simulators first, then by system, then by newest runtime. */
export function parseSimulators(output: string): Simulator[] {
  const { devices } = parseToolJson(deviceListSchema, output)
  const simulators = Object.entries(devices).flatMap(([identifier, runtimeDevices]) =>
    runtimeDevices
      .filter(({ isAvailable }) => isAvailable)
      .map(({ udid, name, state }) => ({
        id: udid,
        name,
        runtime: nameRuntime(identifier),
        isBooted: state === 'Booted',
      })),
  )
  return simulators.toSorted(compareSimulators)
}

export async function listSimulators(tools: XcodeTools, signal?: AbortSignal) {
  const args = ['simctl', 'list', 'devices', 'available', '--json']
  const simulators = parseSimulators(await tools.exec('xcrun', args, { signal }))
  if (simulators.length === 0) throw new FarperchError('unavailable', ADVICE.noRuntime)

  return simulators
}

export function destinationOf(simulator: Simulator): string {
  return `platform=${systemOf(simulator)} Simulator,id=${simulator.id}`
}
