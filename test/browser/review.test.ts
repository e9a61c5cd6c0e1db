import { openPairedPreview } from './preview'

async function openAfterRefactor() {
  const preview = await openPairedPreview()
  await preview.send('refactor')
  for (const request of [/decoded.sorted/, /anEmptyTable/, /draw-preview/]) {
    await preview.read(request)
    await preview.tap('Allow once')
  }
  await preview.read('3 files changed')
  return preview
}

test('three comments on two files reach the chat in six taps', async () => {
  const { page, tap, read } = await openAfterRefactor()
  async function comment(line, text) {
    await tap(line)
    await page.locator('textarea:focus:placeholder-shown').waitFor()
    await page.keyboard.type(text)
  }

  await tap('Review')
  await comment(/^removed:/, 'Keep their order')
  await comment(/^added: +loadedAt/, 'Declare this')
  await tap('Next file')
  await comment(/^added: @Test/, 'Test one tide too')
  await tap('Send 3 comments')

  await tap(/^Comment on TideTableTests/)
  expect(await read('Test one tide too')).toContain('Test one tide too')
})

test('after an undo, only the file that was there before is uncommitted', async () => {
  const { tap, read } = await openAfterRefactor()
  await tap('Undo')
  await tap('Undo the turn')
  await read(/^Undone$/)

  await tap('Projects', 'tab')
  await tap(/^Tides/)
  await tap(/^Changes/, 'radio')

  expect(await read(/changed file/)).toBe('1 changed file')
})
