import { openPairedPreview } from './preview'

test('an edit asked for from the viewer can be reviewed', async () => {
  const { tap, control } = await openPairedPreview()
  await tap('Projects', 'tab')
  await tap(/^Tides/)
  await control('Find a file or text', 'searchbox').fill('tidetab')
  await tap('Sources/TideTable.swift')
  await tap(/^Line 8:/)
  await tap(/^Line 10:/)
  await tap('Ask about lines 8–10')
  await tap('Send')
  await tap('Allow once')

  await tap('Review')

  expect(await control(/^added:/).textContent()).toContain('//')
})
