import type { ContentBlock } from '@agentclientprotocol/sdk'

import { userSays } from './memory'
import { pause, say, type Stage } from './stage'

export const readText = (prompt: ContentBlock[]) =>
  prompt.map((block) => (block.type === 'text' ? block.text : '')).join('')

/** Lets a message cut into the scene that is playing. The turn then goes on with that message's scene. */
export function createSteering() {
  let playing: { interruption: AbortController; messages: ContentBlock[] } | undefined

  async function play(
    stage: Stage,
    scene: (stage: Stage) => Promise<void>,
    isSteered = false,
  ): Promise<void> {
    const current = { interruption: new AbortController(), messages: [] }
    const steerable = {
      ...stage,
      signal: AbortSignal.any([stage.signal, current.interruption.signal]),
    }
    playing = current
    try {
      if (isSteered) await acknowledge(steerable)
      await scene(steerable)
    } catch (error) {
      if (current.messages.length === 0) throw error
    } finally {
      playing = undefined
    }

    const prompt = current.messages
    if (prompt.length > 0) await play({ ...stage, prompt, text: readText(prompt) }, scene, true)
  }

  function steer(prompt: ContentBlock[]) {
    if (!playing) return { outcome: 'promptRequired' }

    playing.messages.push(...prompt)
    playing.interruption.abort()
    return { outcome: 'injected' }
  }

  return { play, steer }
}

async function acknowledge(stage: Stage): Promise<void> {
  await stage.send(userSays(stage.text))
  await pause(stage)
  await say(stage, 'I’ll change course.', '')
}
