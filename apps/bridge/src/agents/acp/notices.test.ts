import { createTranslator } from './translator'

function translateAll(...updates) {
  const translator = createTranslator()
  return [...updates.flatMap(translator.translate), ...translator.finishTurn()]
}

test('a notice keeps its severity and all its text', () => {
  const notice = {
    sessionUpdate: 'notice',
    severity: 'warning',
    title: 'Answer not sent',
    description: 'Too late.',
  }

  expect(translateAll(notice)).toMatchObject([
    { severity: 'warning', text: 'Answer not sent\nToo late.' },
  ])
})

describe('a compaction', () => {
  const compacts = (status) => ({ sessionUpdate: 'compaction_update', compactionId: 'one', status })

  test('is one notice, which ends with its summary', () => {
    const summary = {
      content: { type: 'text', text: 'We sorted.' },
      sessionUpdate: 'compaction_summary_chunk',
      compactionId: 'one',
    }

    expect(translateAll(compacts('in_progress'), summary, compacts('completed'))).toMatchObject([
      { noticeId: 'one', text: 'Compacting the conversation…' },
      { noticeId: 'one', text: 'Compacted the conversation', detail: 'We sorted.' },
    ])
  })

  test('is cancelled when its turn ends', () => {
    expect(translateAll(compacts('in_progress')).at(-1).text).toBe('Compacting was cancelled')
  })
})
