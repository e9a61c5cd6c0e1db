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
import { STEP_SCENES } from './scenes/stepScenes'
import { reachLimit } from './scenes/usageScenes'
import { say, type Stage } from './stage'

interface Scene extends AvailableCommand {
  cue: RegExp
  play: (stage: Stage) => Promise<void>
}

/** The first scene whose cue is in the prompt is played. */
const SCENES: Scene[] = [
  {
    name: 'refactor',
    description: 'Change three files, to review or undo',
    cue: /\brefactor\b/i,
    play: refactor,
  },
  ...STEP_SCENES,
  {
    name: 'fix',
    description: 'Plan, and fix the build’s errors',
    cue: /\b(fix|errors?)\b/i,
    play: fixBuild,
  },
  {
    name: 'edit',
    description: 'Add a comment to a file',
    cue: /\b(edit|comment|lines? \d+)\b|\.swift:\d/i,
    play: addComment,
  },
  {
    name: 'explain',
    description: 'Read a file and show its code',
    cue: /\b(explain|tour|summari[sz]e)\b/i,
    play: explain,
  },
  {
    name: 'search',
    description: 'Look for a word in the project',
    cue: /\b(search|find)\b/i,
    play: search,
  },
  {
    name: 'run',
    description: 'Ask to run a command',
    cue: /\b(run|tests?|changes?d?)\b/i,
    play: runCommand,
  },
  { name: 'ask', description: 'Ask you a question', cue: /\b(ask|question)\b/i, play: askQuestion },
  {
    name: 'markdown',
    description: 'Show lists, tables and links',
    cue: /\bmarkdown\b/i,
    play: showMarkdown,
  },
  {
    name: 'chart',
    description: 'Draw two pictures',
    cue: /\b(chart|picture)s?\b/i,
    play: showCharts,
  },
  { name: 'long', description: 'Stream a long reply', cue: /\blong\b/i, play: talkAtLength },
  { name: 'flood', description: 'Print 10 MB of output', cue: /\bflood\b/i, play: flood },
  {
    name: 'later',
    description: 'Speak after the turn has ended',
    cue: /\blater\b/i,
    play: speakLater,
  },
  {
    name: 'serve',
    description: 'Leave a command running after the turn',
    cue: /\bserve\b/i,
    play: serveInBackground,
  },
  {
    name: 'afterwards',
    description: 'Put a question after the turn',
    cue: /\bafterwards\b/i,
    play: askAfterwards,
  },
  { name: 'limit', description: 'Reach a usage limit', cue: /\blimit\b/i, play: reachLimit },
  { name: 'crash', description: 'Crash in mid-reply', cue: /\bcrash\b/i, play: crash },
]

export const COMMANDS: AvailableCommand[] = SCENES.map(({ name, description }) => ({
  name,
  description,
}))

function introduce(stage: Stage): Promise<void> {
  const list = SCENES.map(({ name, description }) => `- \`${name}\` ${description}`).join('\n')
  return say(stage, 'I’m the **demo agent**. I follow a script, so I know only these words:', list)
}

export function playScript(stage: Stage): Promise<void> {
  if (stage.prompt.some(({ type }) => type === 'image')) return describeImages(stage)

  const play = SCENES.find(({ cue }) => cue.test(stage.text))?.play ?? introduce
  return play(stage)
}
