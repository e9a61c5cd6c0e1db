import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { createProcesses } from '@farperch/bridge/src/system/processes'
import sharp from 'sharp'

import { afterTest } from '../support/afterTest'
import { makeTempFolder } from '../support/tempFolder'
import { until } from '../support/until'
import { startVirtualDisplay } from './virtualDisplay'

const shell = (script, path) => ({ command: 'sh', args: ['-c', script, path] })

async function openDesktop(programs, xvfbOptions?) {
  const display = await startVirtualDisplay({ width: 320, height: 200 }, xvfbOptions)
  const session = display.desktopWith(programs)(createProcesses()).open()
  afterTest(session.close)
  return session
}

async function capture(session) {
  const [display] = (await session.readLayout()).displays
  return session.capture({ display, area: display.bounds, quality: 'low', form: 'whole' })
}

/** The library lists displays through RandR. */
const openDesktopWhereLibraryFails = (programs) => openDesktop(programs, ['-extension', 'RANDR'])

async function captureWithCaffeinate() {
  const log = join(makeTempFolder({ log: '' }), 'log')
  const session = await openDesktop({ caffeinate: shell('echo $$ "$@" > "$0"; exec cat', log) })
  await capture(session)

  const [pid, ...options] = (await until(() => readFileSync(log, 'utf8'))).split(' ')
  return { session, pid, options }
}

test('screencapture takes over when the library fails', async () => {
  const picture = join(makeTempFolder(), 'picture.jpg')
  await sharp({ create: { width: 64, height: 40, channels: 3, background: 'teal' } }).toFile(
    picture,
  )
  const screencapture = shell('cp "$0" "$5"', picture)
  const session = await openDesktopWhereLibraryFails({ screencapture })

  expect(await capture(session)).toMatchObject({ width: 64, height: 40 })
})

test('with nothing to take over, the failure is a sentence', async () => {
  const session = await openDesktopWhereLibraryFails({})

  await expect(capture(session)).rejects.toThrow('The screen couldn’t be captured')
})

test('the first capture wakes the display', async () => {
  const { options } = await captureWithCaffeinate()

  expect(options).toContain('-u')
})

test('the display may sleep again once nobody watches', async () => {
  const { session, pid } = await captureWithCaffeinate()

  await session.close()

  await expect(until(() => !existsSync(`/proc/${pid}`))).resolves.toBe(true)
})
