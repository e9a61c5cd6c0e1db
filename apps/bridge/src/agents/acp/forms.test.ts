import { fillForm } from './forms'

const CHOICES = [
  { const: 'debug', title: 'Debug' },
  { const: 'release', title: 'Release' },
]
const ONE_OF = { type: 'string', oneOf: CHOICES }

async function fill(properties, answer, message = 'The agent needs your input.') {
  const ask = jest.fn().mockResolvedValue(answer)
  const response = await fillForm(
    { message, requestedSchema: { properties } },
    ask,
    new AbortController().signal,
  )
  return { response, questions: ask.mock.calls.map(([question]) => question) }
}

test.each([
  ['the message', { title: 'Config' }, 'Which one?'],
  ['the field’s title', { title: 'Which one?', description: 'Config' }, undefined],
])('the question is found in %s', async (_name, wording, message) => {
  const { questions } = await fill({ config: { ...ONE_OF, ...wording } }, undefined, message)

  expect(questions).toMatchObject([{ text: 'Which one?' }])
})

test.each([
  ['one choice', { config: ONE_OF }, { optionIds: ['debug'] }, { config: 'debug' }],
  [
    'several choices',
    { config: { type: 'array', items: { anyOf: CHOICES } } },
    { optionIds: ['debug'] },
    { config: ['debug'] },
  ],
  ['a yes', { clean: { type: 'boolean' } }, { optionIds: ['yes'] }, { clean: true }],
  [
    'a note beside a choice',
    { config: ONE_OF, other: { type: 'string' } },
    { optionIds: [], note: 'Both' },
    { other: 'Both' },
  ],
])('%s goes back in the form’s own shape', async (_name, properties, answer, content) => {
  expect((await fill(properties, answer)).response).toEqual({ action: 'accept', content })
})

test.each([
  ['skipped', { optionIds: [] }, 'decline'],
  ['withdrawn', undefined, 'cancel'],
])('a question that is %s gives no content', async (_name, answer, action) => {
  expect((await fill({ config: ONE_OF }, answer)).response).toEqual({ action })
})

test.each([
  ['number', 'three', 'Type a number'],
  ['integer', '2.5', 'Type a whole number'],
])('a field of type %s that is given %j asks again', async (type, note, complaint) => {
  const ask = jest.fn().mockResolvedValueOnce({ optionIds: [], note })
  const form = { message: 'How many?', requestedSchema: { properties: { count: { type } } } }

  await fillForm(form, ask, new AbortController().signal)

  expect(ask.mock.calls[1][0].text).toContain(complaint)
})

describe('a form with no fields', () => {
  test('is shown as an approval', async () => {
    const { questions } = await fill({}, undefined, 'Deploy to staging?')

    expect(questions).toMatchObject([{ kind: 'approval', detail: 'Deploy to staging?' }])
  })

  test.each(['accept', 'decline'])('can be answered with %s', async (action) => {
    expect((await fill({}, { optionIds: [action] })).response).toMatchObject({ action })
  })
})
