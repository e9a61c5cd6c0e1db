import { REACTION_MS } from '@farperch/mobile/src/theme'
import { chromium, type Locator, type Page } from 'playwright-core'
import which from 'which'

import type { NORMAL_CONDITIONS } from '../../dev/phone/conditions'
import { afterTest } from '../support/afterTest'

interface Size {
  width: number
  height: number
  /** The safe area's insets. */
  top: number
  bottom: number
  sides?: number
}

export const PHONE: Size = { width: 390, height: 844, top: 47, bottom: 34 }
export const SMALL_PHONE = { width: 320, height: 568, top: 20, bottom: 0 }
export const PHONE_ON_ITS_SIDE = { width: 844, height: 390, top: 0, bottom: 21, sides: 47 }
export const TABLET = { width: 820, height: 1180, top: 24, bottom: 20 }

type Role = Parameters<Page['getByRole']>[0]

/** Calls one of the demo's controls, as the preview's panel does. */
export async function askDemo(control: string): Promise<unknown> {
  const origin = process.env.PREVIEW_ADDRESS ?? ''
  const response = await fetch(`${origin}/demo/${control}`, { method: 'POST', headers: { origin } })
  if (!response.ok) throw new Error(`The demo failed at ${control}: ${await response.text()}`)

  return response.json()
}

/** A control ignores a touch that comes too soon, so this one's `tap` looks at it first. */
export function withHumanTap(locator: Locator): Locator {
  const tapAtOnce = locator.tap.bind(locator)

  locator.tap = async (options) => {
    await locator.waitFor()
    await locator.page().waitForTimeout(REACTION_MS)
    await tapAtOnce(options)
  }
  return locator
}

export type Preview = Awaited<ReturnType<typeof openPreview>>

/** A new phone with a touch screen, and demo Macs that have started over. */
export async function openPreview({ width, height, top, bottom, sides = 0 } = PHONE) {
  await askDemo('start-over')
  const browser = await chromium.launch({ executablePath: await which('chromium') })
  afterTest(() => browser.close())

  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  })
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top, bottom, left: sides, right: sides },
  })

  // As in every other test, whatever is logged fails it.
  page.on('pageerror', (error) => console.error(error))
  page.on('console', (message) => {
    if (message.type() === 'error' || message.type() === 'warning') console.error(message.text())
  })
  // environment.js describes this page if the test fails.
  Object.assign(globalThis, { previewPage: page })
  await page.goto(`${process.env.PREVIEW_ADDRESS}/app`)

  const control = (name: string | RegExp, role: Role = 'button') =>
    withHumanTap(page.getByRole(role, { name, exact: true }).last())
  const text = (words: string | RegExp) =>
    withHumanTap(page.getByText(words).filter({ visible: true }).last())

  async function setConditions(changes: Partial<typeof NORMAL_CONDITIONS>): Promise<void> {
    const saved = JSON.stringify(changes)
    await page.evaluate((value) => {
      localStorage.setItem('conditions', value)
      window.dispatchEvent(new StorageEvent('storage', { key: 'conditions' }))
    }, saved)
  }

  async function send(prompt: string): Promise<void> {
    await control('Message', 'textbox').fill(prompt)
    await control('Send').tap()
  }

  return {
    page,
    devtools,
    control,
    text,
    tap: (name: string | RegExp, role?: Role) => control(name, role).tap(),
    /** Waits for the words to show, and gives the whole text that holds them. */
    read: (words: string | RegExp) => text(words).textContent(),
    setConditions,
    send,
  }
}

export async function openPairedPreview(size = PHONE): Promise<Preview> {
  const preview = await openPreview(size)
  await preview.tap('Scan QR')
  await preview.tap('Codes match')
  await preview.read('connected · LAN')
  return preview
}
