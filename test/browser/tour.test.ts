import { openPairedPreview } from './preview'

test('the demo agent’s tour leads from the first suggestion to a pushed commit', async () => {
  const { page, tap, read, send, control } = await openPairedPreview()
  await tap('Give me a tour of this project')
  await tap('Send')
  await read('for all else that I can show')

  await send('long')
  await read('Part 1.')
  await send('refactor')
  await tap('Send now')
  for (const request of [/decoded.sorted/, /anEmptyTable/, /draw-preview/]) {
    await read(request)
    await tap('Allow once')
  }

  await tap('Review')
  await tap(/^added: +loadedAt/)
  await page.locator('textarea:focus').fill('Declare this')
  await tap('Send 1 comment')
  await tap('Allow once')
  await read('1 file changed')

  await tap('Undo')
  await tap('Undo the turn')
  await tap('Redo')
  await tap('Redo the turn')

  await tap('Projects', 'tab')
  await tap(/^Tides/)
  await control('Scheme: Tides').waitFor()
  await tap('Test')
  await tap('Fix with agent')
  await tap('Send')
  await tap('Allow once')
  await read('The next build should pass.')

  await tap('Projects', 'tab')
  await tap('Run')
  await tap('Open the app')
  await read(/Simulator · /)
  await tap('Show the agent')
  await tap('Send')
  await read('I got 1 image')

  await tap('Commit and push')
  await control('Commit message', 'textbox').fill('Sort tides')
  await tap('Commit 4 files')
  await read('2 commits to push')
  await tap('Push')
  await tap('Push to origin')

  expect(await read(/^Pushed/)).toBe('Pushed main to origin.')
}, 300_000)
