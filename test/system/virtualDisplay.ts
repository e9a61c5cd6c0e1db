import { existsSync, readFileSync } from 'node:fs'

import type { Host } from '@farperch/bridge/src/host'
import { createRealDesktop } from '@farperch/bridge/src/mirror/realDesktop'
import {
  createProcesses,
  type Processes,
  type Program,
} from '@farperch/bridge/src/system/processes'
import which from 'which'

import { afterTest } from '../support/afterTest'
import { until } from '../support/until'

const FIRST_DISPLAY = 140

function isDisplayTaken(number: number): boolean {
  const socket = `/tmp/.X11-unix/X${number}`
  return existsSync(socket) || readFileSync('/proc/net/unix', 'utf8').includes(`${socket}\n`)
}

export function findMissingForDisplay(): string | undefined {
  if (process.platform !== 'linux') return 'Linux'
  // robotjs tries :0 before $DISPLAY, and would click and type on someone's real desktop.
  if (isDisplayTaken(0)) return 'a machine with no display :0'

  return ['Xvfb', 'xterm', 'xwininfo'].find((name) => !which.sync(name, { nothrow: true }))
}

/** An Xvfb of the caller's own. */
export async function startVirtualDisplay(
  { width, height }: { width: number; height: number },
  xvfbOptions: string[] = [],
) {
  const missing = findMissingForDisplay()
  if (missing) throw new Error(`This needs ${missing}`)

  let number = FIRST_DISPLAY
  while (isDisplayTaken(number)) number += 1
  const env = { DISPLAY: `:${number}`, WAYLAND_DISPLAY: '', XDG_SESSION_TYPE: 'x11' }
  const ownProcesses = createProcesses()

  /** Gives a reader of all that the program has printed. */
  function launch(command: string, ...args: string[]): () => string {
    const child = ownProcesses.start({ command, args }, [], { env, isLongLived: true })
    let output = ''
    child.stdout.on('data', (text: Buffer) => (output += text.toString()))
    child.stderr.resume()
    afterTest(() => child.end(2000))
    return () => output
  }

  /** The real desktop on this display, which finds only the given programs. */
  function desktopWith(programs: Record<string, Program> = {}): Host['createDesktop'] {
    return (processes) => {
      const start: Processes['start'] = (program, args, options) =>
        processes.start(program, args, { ...options, env: { ...options?.env, ...env } })
      const findProgram = (name: string) => Promise.resolve(programs[name])
      return createRealDesktop({ processes: { ...processes, start }, findProgram })
    }
  }

  const screen = ['-screen', '0', `${width}x${height}x24`, ...xvfbOptions]
  const printNumberWhenReady = ['-displayfd', '1']
  await until(
    launch('Xvfb', env.DISPLAY, ...screen, '-nolisten', 'tcp', '-noreset', ...printNumberWhenReady),
  )

  const run = (command: string, ...args: string[]) =>
    ownProcesses.run({ command, args }, [], { env })

  async function untilShown(title: string) {
    const info = await until(async () => {
      const printed = (await run('xwininfo', '-name', title)).stdout.toString()
      return printed.includes('IsViewable') ? printed : undefined
    })

    const read = (name: string) => Number(new RegExp(`${name}: +(\\S+)`).exec(info)?.[1])
    const place = { x: read('Absolute upper-left X'), y: read('Absolute upper-left Y') }
    return {
      id: read('Window id'),
      title,
      bounds: { ...place, width: read('Width'), height: read('Height') },
    }
  }

  const setProperty = (target: string[], name: string, format: string, value: string) =>
    run('xprop', ...target, '-f', name, format, '-set', name, value)

  /** node-screenshots then reports two pixels a point, as it does for a Retina display. */
  const makeRetina = () => setProperty(['-root'], 'RESOURCE_MANAGER', '8s', 'Xft.dpi:\t192\n')

  /** Does what a window manager would for node-screenshots to list them. Give them back to front. */
  async function listAsWindows(...windows: { id: number; title: string }[]): Promise<void> {
    for (const { id, title } of windows) {
      await setProperty(['-id', String(id)], '_NET_WM_PID', '32c', '0')
      await setProperty(['-id', String(id)], '_NET_WM_NAME', '8u', title)
    }
    await setProperty(['-root'], '_NET_ACTIVE_WINDOW', '32c', String(windows.at(-1)?.id))
    // The library reads no title until the server knows this name.
    await setProperty(['-root'], 'COMPOUND_TEXT', '32c', '0')
    await setProperty(
      ['-root'],
      '_NET_CLIENT_LIST_STACKING',
      '32c',
      windows.map(({ id }) => id).join(),
    )
  }

  return { env, launch, run, untilShown, listAsWindows, makeRetina, desktopWith }
}
