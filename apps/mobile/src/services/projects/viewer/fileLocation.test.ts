import { describeLocation, toFileLocation } from './fileLocation'

const PROJECTS = [
  { path: '/Code/Tides', name: 'Tides' },
  { path: '/Code/Tides/Kit', name: 'HarborKit' },
]

test.each([
  ['/Code/Tides/Sources/Charts/Chart.swift', 'Tides › Sources › Charts'],
  ['/Code/Tides/Kit/Package.swift', 'HarborKit'],
  ['/Code/Tides-old/notes.md', 'Tides-old'],
])('%s is in %s', (path, trail) => {
  expect(describeLocation(toFileLocation(PROJECTS, path))).toBe(trail)
})

test('a file in two projects belongs to the one that it was opened from', () => {
  const place = toFileLocation(PROJECTS, '/Code/Tides/Kit/Package.swift', '/Code/Tides')

  expect(place.projectPath).toBe('/Code/Tides')
})
