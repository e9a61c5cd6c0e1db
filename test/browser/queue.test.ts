import { openPairedPreview } from './preview'

test('a queued message is edited, and then steers the turn', async () => {
  const { send, tap, read, control } = await openPairedPreview()
  await send('long')
  await read('Part 1.')
  await send('markdown')
  await tap(/^Edit queued message/)
  await control('Queued message', 'textbox').fill('explain main.swift')
  await tap('Save')

  await tap('Send now')

  expect(await read('It starts like this')).toContain('It starts like this')
})

test('a command in the background can be stopped', async () => {
  const { send, tap, read } = await openPairedPreview()
  await send('serve')
  await read('Still working in the background')

  await tap('Stop')

  expect(await read('Stopped the')).toBe('Stopped the background work')
})

test('a long queue is folded, and waits after Stop until one of its messages is sent', async () => {
  const { send, tap, read } = await openPairedPreview()
  await send('run the tests')
  await read('Allow once')
  for (const prompt of ['explain main.swift', 'help', 'markdown']) await send(prompt)
  await read('3 queued')
  await tap('Stop')

  await tap('3 paused')
  await tap('Send now')

  expect(await read('It starts like this')).toContain('It starts like this')
})
