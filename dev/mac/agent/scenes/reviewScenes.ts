import { existsSync } from 'node:fs'
import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { say, type Stage } from '../stage'
import { callTool, edit } from '../tools'

const REDRAW_COMMAND = 'swift run draw-preview'
const SORTS = [
  'decoded.sorted()',
  'decoded.sorted { $0.time < $1.time }\n    loadedAt = Date()',
] as const
/** The "fix" scene may have rewritten the sort already. */
const ANY_SORT = /decoded\.sorted.*/
const NEW_TEST = `
@Test func anEmptyTableHasNoNextTide() throws {
  let table = try TideTable(.nearest(), Data("[]".utf8))
  #expect(table.next(after: .now) == nil)
}
`

/** Each edit reverses itself when it is played again, so the scene always has something to change. */
function swapSort(text: string): string {
  const [plain, byTime] = SORTS
  return text.includes(byTime) ? text.replace(byTime, plain) : text.replace(ANY_SORT, () => byTime)
}

const toggleTest = (text: string) =>
  text.includes(NEW_TEST) ? text.replace(NEW_TEST, '') : text + NEW_TEST

async function recolour(path: string): Promise<string> {
  // Imported lazily, because sharp is slow to load and few scenes need it.
  const { default: sharp } = await import('sharp')
  await writeFile(
    path,
    await sharp(await readFile(path))
      .modulate({ hue: 300 })
      .flop()
      .toBuffer(),
  )
  return 'Wrote Widget/Preview.png'
}

/** Two edits and a command that changes an image: a turn to review, comment on and undo. */
export async function refactor(stage: Stage): Promise<void> {
  const at = (name: string) => join(stage.cwd, name)
  const imagePath = at('Widget/Preview.png')
  if (!existsSync(imagePath)) return say(stage, 'My script can refactor only the Tides project.')

  await say(
    stage,
    'I’ll change how the tides are sorted, update the tests and redraw the widget’s preview.',
  )
  const command = {
    kind: 'execute',
    title: REDRAW_COMMAND,
    rawInput: { command: REDRAW_COMMAND },
  } as const
  const isDone =
    (await edit(stage, at('Sources/TideTable.swift'), swapSort)) &&
    (await edit(stage, at('Tests/TideTableTests.swift'), toggleTest)) &&
    (await callTool(stage, command, () => recolour(imagePath))) !== undefined

  await say(stage, isDone ? 'Done. Review it, and tap any line to comment.' : 'I’ve stopped there.')
}
