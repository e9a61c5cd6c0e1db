import fc from 'fast-check'

// Seeded, so that a failure can be repeated and a pass means the same each time.
fc.configureGlobal({ seed: 7420, numRuns: 200 })

export { fc }
