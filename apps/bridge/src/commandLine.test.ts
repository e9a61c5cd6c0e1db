import { parseCommandLine } from './commandLine'

const parse = (...args) =>
  parseCommandLine(args, { home: '/Users/dev', current: '/Users/dev/here' })

test('with no options, it listens on every interface at port 7420', () => {
  expect(parse()).toMatchObject({
    listenHost: undefined,
    port: 7420,
    dataFolder: '/Users/dev/.farperch',
  })
})

test('roots may be relative, or under a quoted tilde', () => {
  expect(parse('--root', 'My Code', '--root', '~/Work').roots).toEqual([
    '/Users/dev/here/My Code',
    '/Users/dev/Work',
  ])
})

test.each([
  [['--port', 'abc'], '--port takes a number from 0 to 65535, not "abc". See --help.'],
  [['--port', '70000'], '--port takes a number from 0 to 65535, not "70000". See --help.'],
  [['--host', ''], '--host takes an address. See --help.'],
  [['--name', ' '], '--name takes 1 to 60 characters. See --help.'],
  [['--root', ''], 'A folder cannot be empty. See --help.'],
  [['--colour'], "Unknown option '--colour'. See --help."],
])('%j is refused in one line', (args, line) => {
  expect(() => parse(...args)).toThrow(line)
})
