import { colors } from '@farperch/mobile/src/theme'
import type { ScreenPoint } from '@farperch/protocol'

import type { Scene } from '../../dev/mac/desktop/scene'
import { tapScript, type TouchScript } from '../../dev/preview/touchScripts'
import { until } from '../support/until'
import { askDemo, openPairedPreview, PHONE } from './preview'

type DemoDesktop = Scene & { cursor: ScreenPoint }

const readDesktop = () => askDemo('0/desktop') as Promise<DemoDesktop>

/** Gives what `read` finds on the demo Mac once the act has changed it. */
export async function changeOnMac<Found>(
  read: (desktop: DemoDesktop) => Found,
  act: () => Promise<unknown>,
): Promise<Found> {
  const readNow = async () => read(await readDesktop())
  const before = JSON.stringify(await readNow())

  await act()
  await until(async () => JSON.stringify(await readNow()) !== before)
  return readNow()
}

export async function openScreenTab(size = PHONE) {
  const preview = await openPairedPreview(size)
  const { page, devtools } = preview
  const trackpad = page.getByTestId('screen-surface')
  await preview.tap('Screen', 'tab')
  await trackpad.waitFor()

  async function findMiddle() {
    const box = await until(() => trackpad.boundingBox())
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  }
  let middle = await findMiddle()

  async function pickWindow(title: string): Promise<void> {
    await preview.tap('Windows and quality')
    await preview.tap(title, 'radio')
    await page.getByLabel('Touchscreen').waitFor()
    middle = await findMiddle()
  }

  function dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    fingers: TouchScript[number] = [],
  ) {
    const touchPoints = fingers.map(({ x, y }, id) => ({ id, x: middle.x + x, y: middle.y + y }))
    return devtools.send('Input.dispatchTouchEvent', { type, touchPoints })
  }

  /** Real touches, through Chromium's input pipeline. `whileDown` runs before the fingers move. */
  async function touch([first, ...rest]: TouchScript, whileDown?: () => Promise<void>) {
    // A tap waits for nothing between down and up, or a busy machine would make a hold of it.
    const landed = dispatch('touchStart', first)
    if (whileDown) await whileDown()
    for (const fingers of rest) await dispatch('touchMove', fingers)
    await Promise.all([landed, dispatch('touchEnd')])
  }

  return {
    ...preview,
    pickWindow,
    touch,
    doubleTap: () => Promise.all([touch(tapScript(1)), touch(tapScript(1))]),
    /** The cursor turns blue once the button is down. */
    untilHeld: () =>
      page.getByTestId('screen-cursor').locator(`[fill="${colors.accentFill}"]`).waitFor(),
    readFrame: () => page.getByTestId('screen-frame').last().locator('img').getAttribute('src'),
    boxOf: (testId: string) => until(() => page.getByTestId(testId).first().boundingBox()),
  }
}
