import { writeFiles } from '../support/tempFolder'
import { startTestBridge } from '../support/testBridge'
import { openWireSession } from '../support/wireChat'
import { prepareRealCodex } from './realCodex'

async function sendToCodex(text, files = {}) {
  const mac = await startTestBridge({ programs: { 'codex-acp': await prepareRealCodex() } })
  writeFiles(mac.root, files)

  return openWireSession(await mac.connect()).send(text, { agentId: 'cliAgent' })
}

const patch = (...lines) => ['*** Begin Patch', ...lines, '*** End Patch'].join('\n')

test('Codex’s edit is proposed with the file’s own line numbers', async () => {
  const turn = await sendToCodex(patch('*** Update File: a.txt', '@@', '-low', '+high'), {
    'a.txt': `${'calm\n'.repeat(20)}low\n`,
  })

  expect((await turn.chunk('approval')).diffs).toMatchObject([{ hunks: [{ newStart: 18 }] }])
})

test('Codex’s deletion says that it deletes', async () => {
  const turn = await sendToCodex(patch('*** Delete File: a.txt'), { 'a.txt': 'low\n' })

  expect(await turn.chunk('approval')).toMatchObject({
    editKind: 'delete',
    grants: [{ label: 'Deletes', value: 'a.txt' }],
  })
})

test('Codex’s compaction is a notice', async () => {
  const turn = await sendToCodex('/compact')

  await turn.chunk('end')

  expect(turn.chunks()).toContainEqual(
    expect.objectContaining({ text: 'Compacted the conversation' }),
  )
})
