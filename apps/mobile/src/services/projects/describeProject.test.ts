import { abbreviateHome, searchProjects } from './describeProject'

const PROJECTS = [
  { name: 'Logbook', path: '/Users/dev/Tides Ltd/Logbook' },
  { name: 'Tides', path: '/Users/dev/Code/Tides' },
  { name: 'Cafe\u0301', path: '/Users/dev/Code/Cafe\u0301' },
]

test.each([
  ['tides', ['Tides', 'Logbook']],
  ['CAFÉ', ['Cafe\u0301']],
  ['tid  code', ['Tides']],
  ['users', []],
])('searching the projects for "%s" gives %j', (query, expected) => {
  expect(searchProjects(PROJECTS, query, '/Users/dev').map(({ name }) => name)).toEqual(expected)
})

test.each([
  ['/Users/dev/Code', '~/Code'],
  ['/Users/dev', '~'],
  ['/Users/devon/Code', '/Users/devon/Code'],
])('%s is shown as %s', (path, expected) => {
  expect(abbreviateHome(path, '/Users/dev')).toBe(expected)
})
