import type { Alignment, TableBlock } from './blocks'

/** Agents often leave a pipe in a code span unescaped, so such a pipe does not end a cell. */
const CELL_PIECE = /\\.|`[^`]*`|[^\\`|]+|[^]/g
const DELIMITER_CELL = /^:?-+:?$/

function splitCells(line: string): string[] {
  const pieces = line.trim().replace(/^\|/, '').match(CELL_PIECE) ?? []
  const cells: string[] = []
  let cell = ''

  for (const piece of pieces) {
    if (piece === '|') cells.push(cell)
    cell = piece === '|' ? '' : cell + piece.replaceAll('\\|', '|')
  }
  return cell === '' ? cells : [...cells, cell]
}

/** Extra cells are merged into the last column, whereas GitHub drops them. */
export function readRow(line: string, columnCount: number): string[] {
  const cells = splitCells(line)

  return Array.from({ length: columnCount }, (_, column) => {
    const end = column === columnCount - 1 ? undefined : column + 1
    return cells.slice(column, end).join('|').trim()
  })
}

function alignmentOf(delimiter: string): Alignment {
  if (!delimiter.endsWith(':')) return 'left'

  return delimiter.startsWith(':') ? 'center' : 'right'
}

/** The table that these two lines start, if they do. */
export function startTable(header: string, delimiterRow: string): TableBlock<string> | undefined {
  if (!delimiterRow.includes('|') || !delimiterRow.includes('-')) return undefined

  const delimiters = splitCells(delimiterRow).map((cell) => cell.trim())
  const isTable =
    delimiters.every((cell) => DELIMITER_CELL.test(cell)) &&
    splitCells(header).length === delimiters.length
  if (!isTable) return undefined

  return {
    type: 'table',
    rows: [readRow(header, delimiters.length)],
    alignments: delimiters.map(alignmentOf),
  }
}
