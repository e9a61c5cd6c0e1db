import { fc } from '../../../../test/support/properties'
import { parseCounts, parseNames, parseStatus } from './gitOutput'

const name = fc.string({ unit: fc.constantFrom(...'a1R? \t\n-#"é🌊'), minLength: 1 })
const move = fc.record({ path: name, oldPath: fc.option(name, { nil: undefined }) })
const moves = fc.uniqueArray(move, { selector: ({ path }) => path })

const marked = ({ path, oldPath }) => ({ path, oldPath, mark: oldPath ? 'renamed' : 'modified' })

test('a status gives back any names', () => {
  const modes = 'N... 100644 100644 100644 abc abc'
  const print = ({ path, oldPath }) =>
    oldPath ? `2 R. ${modes} R100 ${path}\0${oldPath}\0` : `1 .M ${modes} ${path}\0`

  fc.assert(
    fc.property(moves, fc.array(name), (files, untracked) => {
      const entries = [...files.map(print), ...untracked.map((path) => `? ${path}\0`)]

      expect(parseStatus(`# branch.head main\0${entries.join('')}`)).toEqual({
        branch: 'main',
        tracked: files.map(marked),
        untracked,
      })
    }),
  )
})

test('a commit’s files come back under any names', () => {
  const print = ({ path, oldPath }) => (oldPath ? `R090\0${oldPath}\0${path}\0` : `M\0${path}\0`)

  fc.assert(
    fc.property(moves, (files) => {
      expect(parseNames(files.map(print).join(''))).toEqual(files.map(marked))
    }),
  )
})

test('counts stay with their file under any names', () => {
  const print = ({ path, oldPath }, index) =>
    `${index}\t7\t${oldPath ? `\0${oldPath}\0` : ''}${path}\0`

  fc.assert(
    fc.property(moves, (files) => {
      expect([...parseCounts(files.map(print).join(''))]).toEqual(
        files.map(({ path }, added) => [path, { added, removed: 7 }]),
      )
    }),
  )
})
