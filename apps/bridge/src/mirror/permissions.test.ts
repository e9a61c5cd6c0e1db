import { PassThrough } from 'node:stream'

import { createScriptedDesktop } from '../../../../test/support/scriptedDesktop'
import { startTestBridge } from '../../../../test/support/testBridge'
import { runTerminal } from '../terminal/runTerminal'
import { reportPermissions } from './permissions'

function createDesktopWithoutAccessibility() {
  const script = createScriptedDesktop()
  script.missingPermissions.push('accessibility')
  return script
}

test('the report at start says which permission is missing', async () => {
  const report = await reportPermissions(createDesktopWithoutAccessibility().desktop, false)

  expect(report.join('\n')).toContain(
    '✓ Screen Recording is allowed.\n  ✗ The Screen tab needs Accessibility.',
  )
})

test.each([
  ['in a terminal', 1, new PassThrough()],
  ['with no terminal', 0, undefined],
])('started %s, the bridge has macOS prompt %i times', async (_name, prompts, keyboard) => {
  const { desktop, session } = createDesktopWithoutAccessibility()
  const request = jest.spyOn(session, 'requestPermissions')
  const { bridge } = await startTestBridge({ host: { createDesktop: () => desktop } })

  await runTerminal({ bridge, wantsPairing: false, log: jest.fn(), keyboard })

  expect(request).toHaveBeenCalledTimes(prompts)
})

test('the report touches no desktop that needs no permissions', async () => {
  const open = jest.fn()

  await reportPermissions({ needsPermissions: false, open }, true)

  expect(open).not.toHaveBeenCalled()
})
