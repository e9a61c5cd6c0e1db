import { existsSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

const STEP_MS = 500
const ALWAYS_BOOTED = 'iPhone 17'
const DEVICE_NAMES = {
  'iOS-18-6': ['iPhone 16', 'iPhone SE (3rd generation)'],
  'iOS-26-1': ['iPhone 17 Pro', 'iPhone 17', 'iPad Air 11-inch (M3)'],
  'watchOS-26-1': ['Apple Watch Series 11 (46mm)'],
}

const [homeFolder = '', , command, deviceId = ''] = process.argv.slice(2)
const bootMarkerOf = (udid: string) => join(homeFolder, `.booted-${udid}`)

function describeDevice(name: string) {
  const udid = name.replaceAll(/\W/g, '')
  const isBooted = name === ALWAYS_BOOTED || existsSync(bootMarkerOf(udid))
  return { udid, name, isAvailable: true, state: isBooted ? 'Booted' : 'Shutdown' }
}

function listDevices(): void {
  const runtimes = Object.entries(DEVICE_NAMES).map(
    ([runtime, names]) =>
      [`com.apple.CoreSimulator.SimRuntime.${runtime}`, names.map(describeDevice)] as const,
  )
  console.log(JSON.stringify({ devices: Object.fromEntries(runtimes) }, null, 2))
}

/** Records the device's name, for the simulated desktop's simulator window. */
function recordLaunch(): void {
  const devices = Object.values(DEVICE_NAMES).flat().map(describeDevice)
  const name = devices.find(({ udid }) => udid === process.argv.at(-2))?.name ?? ''
  writeFileSync(join(homeFolder, '.launched-simulator'), name)
}

if (command === 'launch') recordLaunch()

if (command === 'list') listDevices()
else if (command === 'boot') writeFileSync(bootMarkerOf(deviceId), '')
else setTimeout(() => console.log('Done'), STEP_MS)
