import type { AvailableCommand } from '@agentclientprotocol/sdk'

import { addComment, explain, fixBuild, runCommand, search } from './scenes/codeScenes'
import { showCharts } from './scenes/imageScenes'
import { askAfterwards, serveInBackground } from './scenes/lateScenes'
import { refactor } from './scenes/reviewScenes'
import {
  askQuestion,
  crash,
  describeImages,
  flood,
  showMarkdown,
  speakLater,
  talkAtLength,
} from './scenes/showcaseScenes'
import {
  askForAccess,
  compact,
  delegate,
  editThreeFiles,
  askToApprovePlan,
  workInSteps,
} from './scenes/stepScenes'
import { reachLimit } from './scenes/usageScenes'
import { say, type Stage } from './stage'

interface Scene extends AvailableCommand {
  topic: (typeof TOPICS)[number]
  cue: RegExp
  play: (stage: Stage) => Promise<void>
}

const TOPICS = ['Work', 'Approvals', 'Replies', 'After a turn', 'Trouble'] as const

const WALKTHROUGH = `1. **Steer.** Say \`long\`. While I talk, say \`refactor\` and tap Send now. Allow each step.
2. **Review.** Tap Review under my reply, then a line, and send me a comment on it.
3. **Undo.** Tap Undo to put back the files of my last turn, and then Redo.
4. **Test.** Under Projects, open Tides and tap Test. If it fails, tap Fix with agent.
5. **Try the app.** Under Projects, tap Run, then Open the app. Touch it, and tap Show the agent.
6. **Push.** Tap Commit and push under my last changes.`

/** A scene is triggered by its name, or by the pattern in `otherCues`. */
function scene(
  topic: Scene['topic'],
  name: string,
  description: string,
  play: Scene['play'],
  otherCues?: RegExp,
): Scene {
  const cue = new RegExp(String.raw`\b(${name}|${otherCues?.source ?? name})\b`, 'i')
  return { topic, name, description, cue, play }
}

/** The first scene whose cue is in the prompt is played. */
const SCENES = [
  scene('Approvals', 'plan', 'Ask to carry out a plan', askToApprovePlan),
  scene('Work', 'refactor', 'Change three files', refactor),
  scene('Work', 'steps', 'Read, edit, and fail a test', workInSteps, /sort/),
  scene('Approvals', 'big', 'Ask to write 5,000 lines', editThreeFiles),
  scene('Approvals', 'access', 'Ask to connect and to delete', askForAccess),
  scene('Work', 'delegate', 'Send a sub-agent', delegate),
  scene('Trouble', 'compact', 'Compact the conversation', compact),
  scene('Work', 'fix', 'Fix the build’s errors', fixBuild, /errors?/),
  scene('Work', 'edit', 'Add a comment to a file', addComment, /comment|lines? \d+|swift:\d+/),
  scene('Replies', 'explain', 'Read a file and show its code', explain, /summari[sz]e/),
  scene('Work', 'search', 'Look for a word', search, /find/),
  scene('Approvals', 'run', 'Ask to run a command', runCommand, /tests?|changes?d?/),
  scene('Approvals', 'ask', 'Ask you a question', askQuestion, /question/),
  scene('Replies', 'markdown', 'Show lists, tables and links', showMarkdown),
  scene('Replies', 'chart', 'Draw two pictures', showCharts, /charts|pictures?/),
  scene('Replies', 'long', 'Stream a long reply', talkAtLength),
  scene('Trouble', 'flood', 'Print 10 MB of output', flood),
  scene('After a turn', 'later', 'Speak again', speakLater),
  scene('After a turn', 'serve', 'Leave a command running', serveInBackground),
  scene('After a turn', 'afterwards', 'Ask a late question', askAfterwards),
  scene('Trouble', 'limit', 'Reach a usage limit', reachLimit),
  scene('Trouble', 'crash', 'Crash in mid-reply', crash),
]

export const COMMANDS: AvailableCommand[] = SCENES.map(({ name, description }) => ({
  name,
  description,
}))

function introduce(stage: Stage): Promise<void> {
  return say(
    stage,
    'I’m the **demo agent**, and I follow a script. Try one piece of work from start to finish:',
    WALKTHROUGH,
    'Say `words` for all else that I can show.',
  )
}

function listWords(stage: Stage): Promise<void> {
  const sections = TOPICS.flatMap((topic) => [
    `### ${topic}`,
    SCENES.filter((each) => each.topic === topic)
      .map(({ name, description }) => `- \`${name}\` ${description}`)
      .join('\n'),
  ])
  return say(stage, ...sections)
}

export function playScript(stage: Stage): Promise<void> {
  if (stage.prompt.some(({ type }) => type === 'image')) return describeImages(stage)
  if (/^words$/i.test(stage.text)) return listWords(stage)

  const play = SCENES.find(({ cue }) => cue.test(stage.text))?.play ?? introduce
  return play(stage)
}
