import { FarperchError } from '@farperch/protocol'
import { screen } from '@testing-library/react-native'
import sharp from 'sharp'

import { createFakeBridge } from '../../../../test/fakeBridge/fakeBridge'
import { TIDES } from '../../../../test/fakeBridge/projectScript'
import { happen, passTime } from '../../../../test/support/renderApp'
import { renderScreen } from '../../../../test/support/renderScreen'
import { tones } from '../theme'

const CODE = 'import Foundation\nlet high = tide(1)\nlet low = tide(2)\n'
const LONGER_THAN_A_RETRY_MS = 5000

const at = (name) => `${TIDES.path}/${name}`
const line = (number) => new RegExp(`^Line ${number}:`)
const noteEdit = (mac) => void mac.queries.invalidateProject(TIDES.path)

function renderFile(name = 'Tide.swift', text = CODE, bridge = createFakeBridge()) {
  bridge.projects.writeFiles({ [name]: text })
  return renderScreen('File', { path: at(name) }, bridge)
}

test('a file opens highlighted', async () => {
  await renderFile()

  expect(screen.getByText('import')).toHaveStyle({ color: tones.failed })
})

test('"Ask about lines" puts them in the draft, as a chip that opens', async () => {
  const { tap } = await renderFile()
  await tap(line(2))
  await tap(line(3))

  await tap('Ask about lines 2–3')
  await tap('Quote from Tide.swift:2–3')

  expect(screen.getByText('let high = tide(1) let low = tide(2)')).toBeOnTheScreen()
})

describe('Go to line', () => {
  async function goToLines(from, to) {
    const { tap, user } = await renderFile()
    await tap('Go to line')
    await user.paste(screen.getByLabelText('Line number'), from)
    await user.paste(screen.getByLabelText('Select up to'), to)
    await tap('Go')
  }

  test.each([
    ['2', '', 'line 2'],
    ['1', '3', 'lines 1–3'],
  ])('from "%s" up to "%s" selects %s', async (from, to, lines) => {
    await goToLines(from, to)

    expect(screen.getByRole('button', { name: `Ask about ${lines}` })).toBeOnTheScreen()
  })

  test('refuses a line past the end', async () => {
    await goToLines('1', '99')

    expect(screen.getByText('Enter a number from 1 to 3.')).toBeOnTheScreen()
  })
})

test('Copy takes only the selected lines', async () => {
  const { tap, phone } = await renderFile()
  await tap(line(2))

  await tap('Copy line 2')

  expect(await phone.device.clipboard.read()).toBe('let high = tide(1)')
})

test('stepping back from the first match wraps to the last', async () => {
  const { tap, user } = await renderFile()
  await tap('Find', 'switch')
  await user.paste(screen.getByLabelText('Find in file'), 'TIDE(')

  await tap('Previous match')

  expect(screen.getByText('2 of 2')).toBeOnTheScreen()
})

test('Markdown opens rendered', async () => {
  await renderFile('NOTES.md', '# Spring tides\r\n')

  expect(screen.getByRole('heading', { name: 'Spring tides' })).toBeOnTheScreen()
})

test('an empty file says so', async () => {
  await renderFile('Empty.swift', '')

  expect(screen.getByText('This file is empty')).toBeOnTheScreen()
})

test('an image is shown', async () => {
  const bridge = createFakeBridge()
  const image = sharp({ create: { width: 3, height: 2, channels: 3, background: 'red' } })
  const png = await image.png().toBuffer()
  bridge.projects.writeFiles({ 'Icon.PNG': png })

  await renderScreen('File', { path: at('Icon.PNG') }, bridge)

  expect(screen.getByLabelText('Icon.PNG')).toHaveProp('source', {
    uri: `data:image/png;base64,${png.toString('base64')}`,
  })
})

test('a refused file shows the Mac’s reason', async () => {
  const bridge = createFakeBridge()
  bridge.handlers['fs.read'] = () =>
    Promise.reject(new FarperchError('too_large', 'This file is 2 MB.'))

  await renderFile('Large.swift', CODE, bridge)

  expect(screen.getByText('This file is 2 MB.')).toBeOnTheScreen()
})

test('the open file shows what an agent has just written', async () => {
  const { bridge, mac } = await renderFile()
  bridge.projects.writeFiles({ 'Tide.swift': 'ebb' })

  await happen(() => noteEdit(mac))

  expect(await screen.findByLabelText('Line 1: ebb')).toBeOnTheScreen()
})

test('a file that could not load offline loads on reconnect', async () => {
  const { bridge, mac } = await renderFile()
  bridge.projects.writeFiles({ 'Tide.swift': 'ebb' })
  const addresses = bridge.addresses.splice(0)
  await happen(bridge.drop)
  await happen(() => noteEdit(mac))

  bridge.addresses.push(...addresses)
  await passTime(LONGER_THAN_A_RETRY_MS)

  expect(await screen.findByLabelText('Line 1: ebb')).toBeOnTheScreen()
})

test('a link to a folder lists its files', async () => {
  const { tap } = await renderFile('docs/guide.md', 'See [the sources](../Sources).')

  await tap('the sources', 'link')
  await tap('main.swift')

  expect(await screen.findByRole('button', { name: /^Line 3: print/ })).toBeOnTheScreen()
})

test('a relative link in a Markdown file opens the file that it names', async () => {
  const { tap } = await renderFile('docs/guide.md', 'Start at [main](../Sources/main.swift#L3).')

  await tap('main', 'link')

  expect(screen.getByRole('button', { name: 'Ask about line 3' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Line 3: print/ })).toBeOnTheScreen()
})
