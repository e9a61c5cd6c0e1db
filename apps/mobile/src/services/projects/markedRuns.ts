interface MarkedRun {
  text: string
  isMarked: boolean
}

/** Splits the text where its marking changes, never through an emoji. Indexes count UTF-16 units. */
export function toMarkedRuns(text: string, isMarkedAt: (index: number) => boolean): MarkedRun[] {
  const runs: MarkedRun[] = []
  let index = 0

  for (const character of text) {
    const isMarked = isMarkedAt(index)
    const lastRun = runs.at(-1)
    if (lastRun?.isMarked === isMarked) lastRun.text += character
    else runs.push({ text: character, isMarked })

    index += character.length
  }
  return runs
}
