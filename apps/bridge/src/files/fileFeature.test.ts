import { chmodSync, symlinkSync, truncateSync } from 'node:fs'
import { join } from 'node:path'

import sharp from 'sharp'

import { makeDataless, makePipe, makeUnreadable } from '../../../../test/support/awkwardFiles'
import { makeTempFolder } from '../../../../test/support/tempFolder'
import { startTestBridge } from '../../../../test/support/testBridge'

const KB = 1024
const STRINGS = '"tide" = "Marée 🌊";\n'

/** `Code` is the root, and `Code-private` lies beside it. */
async function startWith(content, name = 'file') {
  const home = makeTempFolder({ [`Code/${name}`]: content, 'Code-private/diary': 'private' })
  const { connect } = await startTestBridge({ roots: [join(home, 'Code')] })
  const { call } = await connect()
  const at = (relativePath) => `${home}/Code/${relativePath}`

  return { at, call, read: (relativePath = name) => call('fs.read', { path: at(relativePath) }) }
}

const drawPng = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer()

describe('text', () => {
  test.each([
    ['an empty file', '', ''],
    ['CRLF', 'one\r\ntwo\r\n', 'one\r\ntwo\r\n'],
    ['UTF-8 with a BOM', `\uFEFF${STRINGS}`, STRINGS],
    ['little-endian UTF-16', Buffer.from(`\uFEFF${STRINGS}`, 'utf16le'), STRINGS],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${STRINGS}`, 'utf16le').swap16(), STRINGS],
  ])('%s reads as text', async (_form, content, text) => {
    const { read } = await startWith(content)

    expect(await read()).toEqual({ text })
  })

  test.each([
    ['one 400 KB line', 'x'.repeat(400 * KB)],
    ['a file of exactly 512 KB', 'abc\n'.repeat(128 * KB)],
    ['512 KB that JSON must escape', '\u0001'.repeat(512 * KB)],
  ])('%s arrives whole', async (_form, content) => {
    const { read } = await startWith(content)

    expect((await read()).text).toHaveLength(content.length)
  })

  test.each(['two words.swift', '🌊.swift', 'Mare\u0301e.swift', '--help', '$(touch x);*'])(
    'a file named %s opens',
    async (name) => {
      const { read } = await startWith('tide', name)

      expect(await read()).toEqual({ text: 'tide' })
    },
  )

  test('a size counts bytes on the disk, not characters', async () => {
    const { call, at } = await startWith('🌊')

    expect(await call('fs.size', { path: at('file') })).toEqual({ size: 4 })
  })
})

describe('refusals', () => {
  test.each([
    ['513 KB', 512 * KB + 1],
    ['3,072 MB', 3 * KB ** 3],
  ])('a file of %s is refused with its size', async (size, bytes) => {
    const { read, at } = await startWith('start')
    truncateSync(at('file'), bytes)

    await expect(read()).rejects.toMatchObject({
      code: 'too_large',
      message: `This file is ${size}. Files open up to 512 KB.`,
    })
  })

  test('a binary file says that it is one', async () => {
    const { read } = await startWith(Buffer.from([0xcf, 0xfa, 0xed, 0xfe, 0, 1]))

    await expect(read()).rejects.toMatchObject({
      code: 'not_text',
      message: expect.stringContaining('binary'),
    })
  })

  test('a pipe is refused without waiting for a writer', async () => {
    const { read, at } = await startWith('')
    makePipe(at('pipe'))

    await expect(read('pipe')).rejects.toMatchObject({ code: 'not_text' })
  })

  test('a folder says that it is one', async () => {
    const { read } = await startWith('')

    await expect(read('.')).rejects.toThrow('This is a folder')
  })

  test('a file with a size and no blocks is taken to be only in iCloud', async () => {
    const { read, at } = await startWith('')
    makeDataless(at('file'), 100 * KB)

    await expect(read()).rejects.toThrow('only in iCloud')
  })

  test('a file that the bridge may not read says so', async () => {
    const { read, at } = await startWith('tide')
    chmodSync(at('..'), 0o755)
    makeUnreadable(at('file'))

    await expect(read()).rejects.toThrow('permission denied')
  })

  test('a file that has gone is not found', async () => {
    const { read } = await startWith('')

    await expect(read('gone')).rejects.toMatchObject({ code: 'not_found' })
  })

  test.each([
    ['broken', 'gone'],
    ['looping', 'link'],
  ])('a %s link is not found', async (_kind, target) => {
    const { read, at } = await startWith('')
    symlinkSync(target, at('link'))

    await expect(read('link')).rejects.toMatchObject({ code: 'not_found' })
  })
})

describe.each(['fs.read', 'fs.image', 'fs.size'])('the boundary of %s', (name) => {
  test.each([
    ['..', (at) => at('../Code-private/diary')],
    ['a sibling whose name starts alike', (at) => join(at('../Code-private/diary'))],
    ['a link that leads out', (at) => at('link')],
  ])('is not crossed through %s', async (_way, findPath) => {
    const { call, at } = await startWith('')
    symlinkSync('../Code-private/diary', at('link'))

    await expect(call(name, { path: findPath(at) })).rejects.toMatchObject({ code: 'forbidden' })
  })
})

describe('images', () => {
  test('a small image comes with its format and its size', async () => {
    const png = await drawPng(3, 2)
    const { call, at } = await startWith(png)

    const image = await call('fs.image', { path: at('file') })

    expect(image).toEqual({ format: 'png', width: 3, height: 2, base64: png.toString('base64') })
  })

  test('a JPEG that its EXIF tag turns has the size that it is drawn at', async () => {
    const photo = sharp(await drawPng(4, 2))
      .jpeg()
      .withMetadata({ orientation: 6 })
    const { call, at } = await startWith(await photo.toBuffer())

    expect(await call('fs.image', { path: at('file') })).toMatchObject({ width: 2, height: 4 })
  })

  test('a small file with too many pixels is refused', async () => {
    const { call, at } = await startWith(await drawPng(5001, 5000))

    await expect(call('fs.image', { path: at('file') })).rejects.toThrow('5001 × 5000')
  })

  test.each(['', 'version https://git-lfs.github.com/spec/v1'])(
    '%j is not an image',
    async (content) => {
      const { call, at } = await startWith(content)

      await expect(call('fs.image', { path: at('file') })).rejects.toThrow('isn’t a PNG')
    },
  )
})
