import { basename } from 'node:path'

import { countOf } from '@farperch/protocol'

import { pause, say, type Stage } from '../stage'
import { callTool, listSwiftFiles } from '../tools'

const FLOOD_LINES = 400_000
const STORY_PARAGRAPHS = 30
const BACKGROUND_MS = 3000

export async function showMarkdown(stage: Stage): Promise<void> {
  const [path = ''] = await listSwiftFiles(stage)

  return say(
    stage,
    '## What a reply can hold',
    'Text can be **bold**, *italic*, ~~struck~~ or `code`, and can [link out](https://www.swift.org).',
    `A path opens its file at its line: [${basename(path)}:3](<${path}:3>).`,
    '1. Lists count\n2. And they nest\n   - like this',
    '- [x] Read the forecast\n- [ ] Show the whole week',
    '> Raw <b>HTML</b> stays text, and ![an image](https://example.com/a.png) is never fetched.',
    '| Station | High | Low |\n| --- | --: | --: |\n| North Quay | 4.2 m | 0.6 m |\n| Old Ferry Slip | 3.8 m | 0.9 m |',
    '```swift\nlet next = tides.first { $0.time > .now } // A long line scrolls sideways.\n```',
  )
}

export async function askQuestion(stage: Stage): Promise<void> {
  const configuration = {
    type: 'string' as const,
    oneOf: [
      { const: 'Debug', title: 'Debug', description: 'Builds quickly' },
      { const: 'Release', title: 'Release', description: 'Runs quickly' },
    ],
  }
  const answer = await stage.client.request('elicitation/create', {
    mode: 'form',
    sessionId: stage.sessionId,
    message: 'Which configuration should I use?',
    requestedSchema: { type: 'object', properties: { configuration, note: { type: 'string' } } },
  })

  const given = 'content' in answer ? Object.values(answer.content ?? {}).join(', ') : ''
  await say(stage, given ? `You chose **${given}**.` : 'You skipped the question.')
}

export function talkAtLength(stage: Stage): Promise<void> {
  const paragraph = (index: number) =>
    `**Part ${index + 1}.** This reply goes on for a while, so that you can scroll up, switch sessions, drop the Wi-Fi or tap Stop, and see that nothing is lost.`
  return say(stage, ...Array.from({ length: STORY_PARAGRAPHS }, (_, index) => paragraph(index)))
}

export async function flood(stage: Stage): Promise<void> {
  const lines = Array.from(
    { length: FLOOD_LINES },
    (_, index) => `line ${index + 1} of the flood...`,
  )
  await callTool(stage, { kind: 'other', title: 'Print 10 MB' }, () =>
    Promise.resolve(lines.join('\n')),
  )
  await say(stage, 'The card keeps the start and the end, and marks the cut.')
}

export async function speakLater(stage: Stage): Promise<void> {
  await say(stage, 'My turn ends here, but I’ll say more in three seconds.')
  pause(stage, BACKGROUND_MS)
    .then(() => say(stage, 'Here I am again, as after a command in the background.'))
    .catch(console.error)
}

export async function crash(stage: Stage): Promise<void> {
  await say(stage, 'I’m about to crash, on purpose.')
  process.exit(1)
}

export function describeImages(stage: Stage): Promise<void> {
  const images = stage.prompt.filter((block) => block.type === 'image')
  const bytes = images.reduce((sum, { data }) => sum + Buffer.byteLength(data, 'base64'), 0)
  return say(
    stage,
    `I got ${countOf(images.length, 'image')}, ${countOf(bytes, 'byte')} in all. A real agent would look closer.`,
  )
}
