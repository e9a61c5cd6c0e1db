import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { makeTempFolder } from '../../../../test/support/tempFolder'
import { createProcesses } from '../system/processes'
import { typeText } from './typeText'

async function typeOn(system, text) {
  const path = join(makeTempFolder({ clipboard: 'copied earlier' }), 'clipboard')
  const readClipboard = () => readFileSync(path, 'utf8')
  const macPrograms = {
    pbcopy: { command: 'sh', args: ['-c', 'cat > "$0"', path] },
    pbpaste: { command: 'cat', args: [path] },
  }
  const arrived = []

  await typeText(text, {
    processes: createProcesses(),
    findProgram: async (name) => (system === 'macOS' ? macPrograms[name] : undefined),
    isMac: system === 'macOS',
    perform: async (event) => arrived.push(event.text ?? `pasted ${readClipboard()}`),
  })
  return { arrived, clipboard: readClipboard() }
}

test('any script is typed on a Mac', async () => {
  expect((await typeOn('macOS', 'é ж 潮 م')).arrived).toEqual(['é ж 潮 م'])
})

test('an emoji is pasted whole', async () => {
  expect((await typeOn('macOS', '🌊')).arrived).toEqual(['pasted 🌊'])
})

test('the clipboard’s text is put back after a paste', async () => {
  expect((await typeOn('macOS', '🌊')).clipboard).toBe('copied earlier')
})

test('Linux refuses what it would garble', async () => {
  await expect(typeOn('Linux', 'ж')).rejects.toThrow('Only a bridge on macOS')
})
