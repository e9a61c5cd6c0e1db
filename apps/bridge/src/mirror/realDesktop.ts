import type { MacInput } from '@farperch/protocol'

import { scriptProgram } from '../system/scriptProgram'
import type { Desktop, DesktopSession } from './desktop'
import type { Machine } from './machine'
import { createCamera } from './screenCapture'
import { typeText } from './typeText'
import { createWorker } from './worker'
import type { InputMethods } from './workers/input'

const isMac = process.platform === 'darwin'

/** Input has a worker of its own, so that a click never waits behind a capture. */
function openSession(machine: Machine): DesktopSession {
  const camera = createCamera(machine)
  const input = createWorker<InputMethods>({
    processes: machine.processes,
    program: scriptProgram(require.resolve('./workers/input')),
    failureWords: 'The Mac’s desktop couldn’t be reached',
  })
  const performOne = (event: MacInput) => input.ask('perform', event)

  async function perform(events: MacInput[]): Promise<void> {
    for (const event of events) {
      if (event.kind !== 'text') await performOne(event)
      else await typeText(event.text, { ...machine, isMac, perform: performOne })
    }
  }

  async function close(): Promise<void> {
    await Promise.all([camera.close(), input.close()])
  }

  return {
    findMissingPermissions: () => input.ask('findMissingPermissions'),
    findCursor: () => input.ask('findCursor'),
    capture: camera.capture,
    perform,
    close,
  }
}

export function createRealDesktop(machine: Machine): Desktop {
  return { needsPermissions: isMac, open: () => openSession(machine) }
}
