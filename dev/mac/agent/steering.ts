import { setTimeout as sleep } from 'node:timers/promises'

import type { ContentBlock } from '@agentclientprotocol/sdk'

import { userSays } from './memory'
import { pause, say, type Stage } from './stage'

/** Caps the wait for a sentence to end, since a scene may be waiting for the user instead. */
const MAX_SENTENCE_MS = 1000

type Scene = (stage: Stage) => Promise<void>

async function acknowledge(stage: Stage): Promise<void> {
  await stage.send(userSays(stage.text))
  await pause(stage)
  await say(stage, 'I’ll change course.', '')
}

/** Lets a message interrupt the current scene. The turn continues with that message's scene. */
export function createSteering() {
  let interruption: AbortController | undefined
  let playing: Promise<void> | undefined
  const steered: ContentBlock[] = []

  async function play(given: Stage, scene: Scene, isSteered = false): Promise<void> {
    interruption = new AbortController()
    const stage = { ...given, steerSignal: interruption.signal }
    try {
      if (isSteered) await acknowledge(stage)
      playing = scene(stage)
      await playing
    } catch (error) {
      if (!stage.steerSignal.aborted) throw error
    } finally {
      interruption = undefined
    }

    const prompt = steered.splice(0)
    const text = prompt.flatMap((block) => (block.type === 'text' ? block.text : [])).join('\n')
    if (prompt.length > 0) await play({ ...given, prompt, text }, scene, true)
  }

  async function steer(prompt: ContentBlock[]) {
    if (!interruption) return { outcome: 'promptRequired' }

    steered.push(...prompt)
    interruption.abort()
    // The message appears in the reply when this returns, so wait for the sentence to end.
    await Promise.race([Promise.allSettled([playing]), sleep(MAX_SENTENCE_MS)])
    return { outcome: 'injected' }
  }

  return { play, steer }
}
