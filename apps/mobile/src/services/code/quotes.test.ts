import { fc } from '../../../../../test/support/properties'
import { startComposer } from '../../../../../test/support/testComposer'
import { until } from '../../../../../test/support/until'
import { joinQuotes, quoteLines, splitQuotes } from './quotes'

const QUOTE = quoteLines('Sources/Tide.swift', 8, 9, 'let high = 1\nlet low = 2')

test('the agent gets the words, then each quote once, as plain text', async () => {
  const { mac, bridge, session, type, send } = await startComposer()
  await mac.composer.drafts.add(session().id, { ...QUOTE, comment: 'Swap these.' })
  await mac.composer.drafts.add(session().id, { ...QUOTE, comment: 'Swap these.' })
  await type('Fix this')

  await send()

  expect((await until(() => bridge.received('agent.send')[0])).text).toBe(
    'Fix this\n\nFrom Sources/Tide.swift:8–9:\n```swift\nlet high = 1\nlet low = 2\n```\n> Swap these.',
  )
})

test('removing the only quote leaves no draft', async () => {
  const { mac, session } = await startComposer()
  await mac.composer.drafts.add(session().id, QUOTE)

  await mac.composer.drafts.removeQuote(session().id, QUOTE)

  expect(mac.composer.draftStore.getState()[session().id]).toBeUndefined()
})

test('long code is cut, and its source still names every line', () => {
  const { source, text } = quoteLines('Tide.swift', 1, 500, 'let tide = 1\n'.repeat(500))

  expect([source, text.length, text.at(-1)]).toEqual(['Tide.swift:1–500', 2000, '…'])
})

test('a quote that the user’s own words follow stays in those words', () => {
  const text = `${joinQuotes({ text: '', quotes: [QUOTE] })}\n\nWhy?`

  expect(splitQuotes(text)).toEqual({ text, quotes: [] })
})

test('any words and quotes are read back as they were written', () => {
  const piece = fc.constantFrom('a', '\n', '\n\n', '```', '`', '> ', 'From x:', ' ', 'é')
  const anyText = fc.array(piece).map((pieces) => pieces.join(''))
  const words = anyText.map((text) => `a${text}a`)
  const quote = fc.record(
    {
      source: fc.constant('a b.swift:1'),
      text: anyText,
      language: fc.constant('diff'),
      comment: words,
    },
    { requiredKeys: ['source', 'text'] },
  )

  fc.assert(
    fc.property(words, fc.array(quote), (text, quotes) => {
      expect(splitQuotes(joinQuotes({ text, quotes }))).toEqual({ text, quotes })
    }),
  )
})
