import { rmSync } from 'node:fs'

import { makePipe } from '../../../../test/support/awkwardFiles'
import { openTestProject } from '../../../../test/support/testRepository'

const SIGNS = { context: ' ', added: '+', removed: '-' }

const asText = ({ hunks }) =>
  hunks.flatMap(({ lines }) => lines.map(({ kind, text }) => SIGNS[kind] + text))
const utf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')

async function startWithEdit(before, after, name = 'file') {
  const project = await openTestProject()
  project.commit({ [name]: before, other: 'one\n' })
  project.write({ [name]: after, other: 'two\n' })
  return project
}

test.each([
  ['plain lines', 'one\ntwo\n', 'one\n2\n'],
  ['CRLF', 'one\r\ntwo\r\n', 'one\r\n2\r\n'],
  ['no last line end', 'one\ntwo', 'one\n2'],
  ['UTF-16', utf16('one\ntwo\n'), utf16('one\n2\n')],
])('an edit to a file with %s shows as lines', async (_form, before, after) => {
  const { diff } = await startWithEdit(before, after)

  expect(asText(await diff('file'))).toEqual([' one', '-two', '+2'])
})

test('lines that look like a diff’s own headers are only text', async () => {
  const { diff } = await startWithEdit(
    '-- a/file\n',
    '++ b/file\n@@ -1 +1 @@\nBinary files differ\n',
  )

  expect(asText(await diff('file'))).toEqual([
    '--- a/file',
    '+++ b/file',
    '+@@ -1 +1 @@',
    '+Binary files differ',
  ])
})

test.each(['--output=written', '*', ':!file', '$(touch x) "🌊"', 'Mare\u0301e'])(
  'the name %s is only text',
  async (name) => {
    const { diff } = await startWithEdit('old\n', 'new\n', name)

    expect(asText(await diff(name))).toEqual(['-old', '+new'])
  },
)

test('blank lines are kept whatever the config says', async () => {
  const { git, diff } = await startWithEdit('\nold\n', '\nnew\n')
  git('config', 'diff.suppressBlankEmpty', 'true')

  expect(asText(await diff('file'))).toEqual([' ', '-old', '+new'])
})

test('an untracked file is all added, even before the first commit', async () => {
  const { write, diff } = await openTestProject()
  write({ file: 'one\ntwo\n' })

  expect(asText(await diff('file'))).toEqual(['+one', '+two'])
})

test('a file that went with its folder is all removed', async () => {
  const { commit, diff, at } = await openTestProject()
  commit({ 'Old/file': 'one\n' })
  rmSync(at('Old'), { recursive: true })

  expect(asText(await diff('Old/file'))).toEqual(['-one'])
})

test.each([
  ['what changed in it', 'one\ntwo\n3\n', [' one', ' two', '+3']],
  ['no lines if none changed', 'one\ntwo\n', []],
])('a renamed file shows %s', async (_what, after, lines) => {
  const { git, diff, at } = await startWithEdit('one\ntwo\n', after)
  git('mv', 'file', 'moved')

  expect(asText(await diff('moved', { oldPath: at('file') }))).toEqual(lines)
})

test.each([
  ['UTF-8', String],
  ['UTF-16', utf16],
])('a commit’s diff of %s leaves out later edits', async (_form, encode) => {
  const { commit, write, diff } = await startWithEdit(encode('old\n'), encode('new\n'))
  const commitId = commit({})
  write({ file: encode('newer\n') })

  expect(asText(await diff('file', { commitId }))).toEqual(['-old', '+new'])
})

test('a new file at a moved file’s old name is all added', async () => {
  const { git, write, diff } = await startWithEdit('old\n', 'old\n')
  git('mv', 'file', 'moved')
  write({ file: 'new\n' })

  expect(asText(await diff('file'))).toEqual(['+new'])
})

test('a file that a folder replaced shows none of that folder’s lines', async () => {
  const { git, write, diff, at } = await startWithEdit('old\n', '')
  rmSync(at('file'))
  write({ 'file/inner': 'new\n' })
  git('add', '--all')

  expect(asText(await diff('file'))).toEqual(['-old'])
})

test.each([
  ['Line endings changed from LF to CRLF.', 'one\n', 'one\r\n'],
  ['Line endings changed from CRLF to LF.', 'one\r\n', 'one\n'],
  ['The file now ends with a line break.', 'one', 'one\n'],
  ['The file now starts with a byte order mark.', 'one\n', '\uFEFFone\n'],
])('lines that look the same are explained: %s', async (note, before, after) => {
  const { diff } = await startWithEdit(before, after)

  expect((await diff('file')).notes).toEqual([note])
})

test('the new file’s text comes with the diff when it is asked for', async () => {
  const { diff } = await startWithEdit('old\n', 'new\n')

  expect((await diff('file', { withText: true })).newText).toBe('new\n')
})

test('a conflict shows its markers', async () => {
  const { git, commit, diff } = await startWithEdit('old\n', 'ours\n')
  commit({})
  git('switch', '--create', 'side', 'HEAD^')
  commit({ file: 'theirs\n' })
  expect(() => git('merge', 'main')).toThrow()

  expect(asText(await diff('file'))).toContain('+=======')
})

test('a binary file says that it is one', async () => {
  const { diff } = await startWithEdit(Buffer.from([0, 1]), Buffer.from([0, 2]))

  await expect(diff('file')).rejects.toMatchObject({ code: 'not_text' })
})

test('a small edit shows in a file that is too large to open', async () => {
  const filler = 'filler\n'.repeat(100_000)
  const { diff } = await startWithEdit(`${filler}old\n`, `${filler}new\n`)

  expect(await diff('file')).toMatchObject({ added: 1, removed: 1, hunks: [{ newStart: 99_998 }] })
})

test('a 400 KB line is cut short, and the lines after it still show', async () => {
  const { diff } = await startWithEdit('', `${'x'.repeat(400_000)}\nafter\n`)

  expect(asText(await diff('file'))).toEqual([`+${'x'.repeat(19_999)}…`, '+after'])
})

test('a file that git cannot read gives the cause', async () => {
  const { diff, at } = await startWithEdit('old\n', '')
  rmSync(at('file'))
  makePipe(at('file'))

  await expect(diff('file')).rejects.toThrow('unsupported file type')
})

test('a diff too long for one answer counts the lines that it leaves out', async () => {
  const { diff } = await startWithEdit('', 'line\n'.repeat(20_000))

  const result = await diff('file')

  expect(asText(result).length + result.omittedLines).toBe(20_000)
})
