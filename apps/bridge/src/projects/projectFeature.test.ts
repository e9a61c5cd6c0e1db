import { makeTempFolder } from '../../../../test/support/tempFolder'
import { startTestBridge } from '../../../../test/support/testBridge'

test('project.list gives the path, name and kind of each project', async () => {
  const { root, connect } = await startTestBridge({ files: { 'Kit/Package.swift': '' } })
  const phone = await connect()

  expect(await phone.call('project.list', {})).toEqual([
    { path: `${root}/Kit`, name: 'Kit', kind: 'package' },
  ])
})

test('project.roots says where the bridge looked', async () => {
  const { root, connect } = await startTestBridge()
  const phone = await connect()

  expect(await phone.call('project.roots', {})).toMatchObject({ roots: [{ path: root }] })
})

test.each(['fs.list', 'fs.find', 'fs.search'])(
  '%s is forbidden outside the roots',
  async (call) => {
    const phone = await (await startTestBridge()).connect()
    const path = makeTempFolder({ secret: 'secret' })

    await expect(phone.call(call, { path, query: 'secret' })).rejects.toMatchObject({
      code: 'forbidden',
    })
  },
)

test.each([
  ['is one line', 'one\ntwo'],
  ['cannot hold a NUL', 'a\0b'],
  ['is at most 256 characters', 'a'.repeat(257)],
])('a search %s', async (rule, query) => {
  const { root, connect } = await startTestBridge()
  const phone = await connect()

  await expect(phone.call('fs.search', { path: root, query })).rejects.toThrow(rule)
})

test('a text search keeps the spaces around what was typed', async () => {
  const { root, connect } = await startTestBridge({ files: { 'a.swift': 'tide\nlet id = 1\n' } })
  const phone = await connect()

  const { files } = await phone.call('fs.search', { path: root, query: ' id ' })

  expect(files[0].matches).toMatchObject([{ line: 2, column: 3 }])
})
