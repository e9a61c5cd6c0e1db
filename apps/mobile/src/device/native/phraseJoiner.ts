const PAUSE_MS = 800

const countWords = (text: string) => text.split(' ').length

/**
 * A recogniser's result usually holds all that it has heard. After a pause, though, some start
 * afresh without saying so. The function that this makes keeps their earlier phrases.
 */
export function createPhraseJoiner(): (result: string) => string {
  const finished: string[] = []
  let latest = ''
  let changedAt = Date.now()

  return (result) => {
    const hasPaused = Date.now() - changedAt >= PAUSE_MS
    const hasHalved = countWords(result) <= countWords(latest) / 2
    if (hasPaused && hasHalved) finished.push(latest)

    if (result !== latest) changedAt = Date.now()
    latest = result
    return [...finished, result].join(' ')
  }
}
