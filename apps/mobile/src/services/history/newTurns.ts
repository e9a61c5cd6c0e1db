import { toOneLine } from '../sessions/titles'

/**
 * The turns of an agent's history that come after the last one that the phone knows. The two share
 * no ids, so prompts are paired in order. An agent may leave one out, or add its attachments' names.
 */
export function findNewTurns<Turn extends { prompt: string }>(
  history: Turn[],
  knownPrompts: string[],
): Turn[] {
  const prompts = history.map(({ prompt }) => toOneLine(prompt))

  let firstNew = 0
  for (const known of knownPrompts.map(toOneLine)) {
    const paired = findFrom(prompts, firstNew, known)
    if (paired !== undefined) firstNew = paired + 1
  }
  return history.slice(firstNew)
}

function findFrom(prompts: string[], start: number, known: string): number | undefined {
  for (let index = start; index < prompts.length; index += 1) {
    if (prompts[index]?.startsWith(known)) return index
  }
  return undefined
}
