import { openPairedPreview, TABLET } from './preview'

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

test('on a tablet, the search beside a file keeps the typed spaces and opens its match', async () => {
  const { tap, control, read } = await openPairedPreview(TABLET)
  await tap('Projects', 'tab')
  await tap(/^Tides/)
  await tap(/^stations.json/)

  await control('Find a file or text', 'searchbox').fill(' highest ')
  await read('No matches')
  await control('Find a file or text', 'searchbox').fill('var highest')
  await tap(/^Line \d+: +var highest/)

  expect(await read(/^Ask about line/)).toBe('Ask about line 25')
})
