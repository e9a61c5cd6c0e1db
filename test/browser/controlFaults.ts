import type { Page } from 'playwright-core'

import { TOUCH_TARGET } from '../../apps/mobile/src/theme'

/** Whatever takes a touch can also take the focus. */
const CONTROLS = 'button, input, textarea, [tabindex="0"]'

/** A line of code and a link keep the size of their text. A message only has a long press. */
const EXEMPT = '[data-testid="code-line"], [data-testid="message"], [role="link"]'

const ROLES = ['button', 'checkbox', 'radio', 'searchbox', 'switch', 'tab', 'input', 'textarea']

/** Runs in the page, all at once, so that no control can leave while the others are read. */
const readControls = (elements: HTMLElement[]) =>
  elements.map((element) => ({
    role: element.role ?? element.localName,
    label: (element.ariaLabel ?? element.innerText).trim(),
    side: Math.min(element.offsetWidth, element.offsetHeight),
  }))

/** What is wrong with the controls of the open sheet, or else of the screen. */
export async function findControlFaults(page: Page): Promise<string[]> {
  const sheet = page.getByRole('dialog')
  const front = (await sheet.count()) > 0 ? sheet : page.locator('#root')
  const controls = await front
    .locator(`:is(${CONTROLS}):not(${EXEMPT}, [aria-hidden="true"] *)`)
    .filter({ visible: true })
    .evaluateAll(readControls)
  if (controls.length === 0) return ['No controls were found']

  return controls.flatMap(({ role, label, side }) => {
    if (!ROLES.includes(role) || !label) return `No role or no label: ${role} "${label}"`

    return side < TOUCH_TARGET ? `Only ${side} pt: ${role} "${label}"` : []
  })
}
