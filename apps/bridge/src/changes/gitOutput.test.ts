import { fc } from '../../../../test/support/properties'
import { parseComparison, parseIndex, parseStatus } from './gitOutput'

const name = fc.string({ unit: fc.constantFrom(...'a1R? \t\n-#"é🌊'), minLength: 1 })
const move = fc.record({ path: name, oldPath: fc.option(name, { nil: undefined }) })
const moves = fc.uniqueArray(move, { selector: ({ path }) => path })

const marked = ({ path, oldPath }) => ({ path, oldPath, mark: oldPath ? 'renamed' : 'modified' })

test('a status gives back any names', () => {
  const names = fc.array(name)

  fc.assert(
    fc.property(names, names, names, (changed, untracked, ignored) => {
      const entries = [
        ...changed.map((path) => `1 .M N... 100644 100644 100644 abc abc ${path}\0`),
        ...untracked.map((path) => `? ${path}\0`),
        ...ignored.map((path) => `! ${path}\0`),
      ]

      expect(parseStatus(entries.join(''))).toMatchObject({ changed, untracked, ignored })
    }),
  )
})

test('an index’s sizes stay with their file under any names', () => {
  const print = (path, size) =>
    `H 100644 abc 0\t${path}\0  mtime: 1:2\n  dev: 3\tino: 4\n  uid: 5\n  size: ${size}\tflags: 0\n`

  fc.assert(
    fc.property(fc.array(name), (names) => {
      expect(parseIndex(names.map(print).join(''))).toMatchObject(
        names.map((path, size) => ({ name: path, size, inode: 4 })),
      )
    }),
  )
})

test('a comparison gives back its files and their counts under any names', () => {
  const printRaw = ({ path, oldPath }) =>
    `:100644 100644 abc abc ${oldPath ? `R090\0${oldPath}` : 'M'}\0${path}\0`
  const printCounts = ({ path, oldPath }, index) =>
    `${index}\t7\t${oldPath ? `\0${oldPath}\0` : ''}${path}\0`

  fc.assert(
    fc.property(moves, (files) => {
      const output = [...files.map(printRaw), ...files.map(printCounts)].join('')

      expect(parseComparison(output)).toEqual({
        files: files.map(marked),
        counts: new Map(files.map(({ path }, added) => [path, { added, removed: 7 }])),
      })
    }),
  )
})
