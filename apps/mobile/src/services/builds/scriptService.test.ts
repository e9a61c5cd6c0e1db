import { parseCommand } from './scriptService'

describe('a typed command', () => {
  test('gets plain quotes and dashes for a keyboard’s smart ones', () => {
    expect(parseCommand('jest —ci -t “high tide”')).toBe('jest --ci -t "high tide"')
  })

  test('that is blank is refused', () => {
    expect(() => parseCommand('  ')).toThrow('Type a command')
  })
})
