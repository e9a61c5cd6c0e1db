import type { Locator, Page } from 'playwright-core'

import { TOUCH_TARGET } from '../../apps/mobile/src/theme'

/** Whatever takes a touch can also take the focus. */
const CONTROLS = 'button, input, textarea, [tabindex="0"]'

/** A line of code and a link keep the size of their text. A message only has a long press. */
const EXEMPT = '[data-testid="code-line"], [data-testid="message"], [role="link"]'

const ROLE_AND_LABEL = /^- '?(button|checkbox|radio|searchbox|switch|tab|textbox) "/

async function findFaultsOf(control: Locator): Promise<string[]> {
  const spoken = await control.ariaSnapshot()
  const side = await control.evaluate(({ offsetWidth, offsetHeight }: HTMLElement) =>
    Math.min(offsetWidth, offsetHeight),
  )

  const faults = []
  if (!ROLE_AND_LABEL.test(spoken)) faults.push(`No role or no label: ${spoken}`)
  if (side < TOUCH_TARGET) faults.push(`Only ${side} pt: ${spoken}`)
  return faults
}

/** What is wrong with the controls of the open sheet, or else of the screen. */
export async function findControlFaults(page: Page): Promise<string[]> {
  const sheet = page.getByRole('dialog')
  const front = (await sheet.count()) > 0 ? sheet : page.locator('#root')
  const controls = await front
    .locator(`:is(${CONTROLS}):not(${EXEMPT}, [aria-hidden="true"] *)`)
    .filter({ visible: true })
    .all()
  if (controls.length === 0) return ['No controls were found']

  return (await Promise.all(controls.map(findFaultsOf))).flat()
}
