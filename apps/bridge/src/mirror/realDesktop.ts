import type { MacInput, Rect } from '@farperch/protocol'

import { scriptProgram } from '../system/scriptProgram'
import type { Desktop, DesktopSession, DesktopWindow, Layout, Machine } from './desktop'
import { createScreenCapture } from './screenCapture'
import { isSimulator } from './sources'
import { createTextTyper } from './textTyper'
import { createWorker } from './worker'
import type { InputMethods } from './workers/input'

const isMac = process.platform === 'darwin'
const APP_OF_EXECUTABLE = /^\/.*\.app(?=\/Contents\/MacOS\/)/

/** Opens the app by path, since `open -a NAME` could launch an installed copy, not the build. */
async function raiseApp({ pid }: DesktopWindow, { processes, findProgram }: Machine) {
  const [ps, open] = await Promise.all([findProgram('ps'), findProgram('open')])
  if (!ps || !open) return

  const { stdout } = await processes.run(ps, ['-p', String(pid), '-o', 'comm='])
  const [app] = APP_OF_EXECUTABLE.exec(stdout.toString()) ?? []
  if (app) await processes.run(open, ['-a', app])
}

/** Input has a worker of its own, so that a key never waits behind a capture. */
function openSession({ processes, findProgram }: Machine): DesktopSession {
  const screenCapture = createScreenCapture({ processes, findProgram })
  const input = createWorker<InputMethods>({
    processes,
    program: scriptProgram(require.resolve('./workers/input')),
    errorPrefix: 'The Mac’s desktop couldn’t be reached',
  })
  const textTyper = createTextTyper({
    processes,
    findProgram,
    isMac,
    isSimulatorActive,
    onLayoutChange: input.restart,
  })

  /** Where node-screenshots fails, `screencapture` can still mirror the main display. */
  const readLayout = (onlyIds?: number[]): Promise<Layout> =>
    screenCapture.readLayout(onlyIds).catch(() => input.ask('readMainDisplay'))

  async function isSimulatorActive(): Promise<boolean> {
    const { windows } = await readLayout([])
    return windows.some((window) => window.isAppActive && isSimulator(window))
  }

  const perform = (event: MacInput, bounds: Rect) =>
    textTyper.perform(event, (each) => input.ask('perform', each, bounds))

  async function close(): Promise<void> {
    await Promise.all([screenCapture.close(), input.close()])
  }

  return {
    findMissingPermissions: () => input.ask('findMissingPermissions'),
    requestPermissions: () => input.ask('requestPermissions'),
    readLayout,
    raise: (window) => raiseApp(window, { processes, findProgram }),
    capture: screenCapture.capture,
    snapshot: screenCapture.snapshot,
    findCursor: () => input.ask('findCursor'),
    perform,
    close,
  }
}

export function createRealDesktop(machine: Machine): Desktop {
  return { needsPermissions: isMac, open: () => openSession(machine) }
}
