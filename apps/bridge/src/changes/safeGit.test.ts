import { appendFileSync, chmodSync, existsSync, rmSync, statSync, utimesSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { makeTempFolder } from '../../../../test/support/tempFolder'
import { makeRepository, openTestProject } from '../../../../test/support/testRepository'

/** Writes a program that only records that it ran. Its name also makes it a hook. */
function makeTripwire() {
  const folder = makeTempFolder({ 'post-index-change': '#!/bin/sh\ntouch "$0.ran"\n' })
  const path = join(folder, 'post-index-change')
  chmodSync(path, 0o755)
  return { path, command: `'${path}'`, hasRun: () => existsSync(`${path}.ran`) }
}

/** `edited` keeps its size and `touched` its text, so git must read both to compare them. */
async function startWithEdits() {
  const project = await openTestProject()
  const commitId = project.commit({ edited: 'old\n', touched: 'same\n' })
  project.write({ edited: 'new\n' })
  utimesSync(project.at('touched'), 1, 1)

  const look = () => [project.status(), project.diff('edited')]
  return { ...project, commitId, look, tripwire: makeTripwire() }
}

describe('looking at a repository does not run', () => {
  test.each([
    ['core.fsmonitor', ''],
    ['diff.external', ''],
    ['diff.own.command', 'diff=own'],
    ['diff.own.textconv', 'diff=own'],
    ['filter.own.clean', 'filter=own'],
    ['filter.own.process', 'filter=own'],
    ['filter.Odd=Name.x.clean', 'filter=Odd=Name.x'],
  ])('its %s', async (key, attribute) => {
    const { git, write, look, tripwire } = await startWithEdits()
    write({ '.gitattributes': `* ${attribute}` })
    git('config', key, tripwire.command)

    await Promise.all(look())

    expect(tripwire.hasRun()).toBe(false)
  })

  test('its diff programs, for a commit', async () => {
    const { git, write, show, diff, commitId, tripwire } = await startWithEdits()
    write({ '.gitattributes': '* diff=own' })
    git('config', 'diff.own.command', tripwire.command)
    git('config', 'diff.own.textconv', tripwire.command)

    await Promise.all([show(commitId), diff('edited', { commitId })])

    expect(tripwire.hasRun()).toBe(false)
  })

  test('a required filter from an included file', async () => {
    const { git, write, look, tripwire } = await startWithEdits()
    write({
      '.gitattributes': '* filter=own',
      more: `[filter "own"]\nrequired\nclean = ${tripwire.command}`,
    })
    git('config', 'include.path', '../more')

    await Promise.all(look())

    expect(tripwire.hasRun()).toBe(false)
  })

  test('a filter whose name is not UTF-8', async () => {
    const { at, write, look, tripwire } = await startWithEdits()
    write({ '.gitattributes': Buffer.from('* filter=é', 'latin1') })
    appendFileSync(at('.git/config'), `[filter "é"]\nclean = ${tripwire.command}`, 'latin1')

    await Promise.allSettled(look())

    expect(tripwire.hasRun()).toBe(false)
  })

  test('a filter that a turn adds, for that turn’s snapshot', async () => {
    const { git, write, turn, tripwire } = await startWithEdits()
    write({ '.gitattributes': '* filter=own' })

    await turn(() => git('config', 'filter.own.clean', tripwire.command))

    expect(tripwire.hasRun()).toBe(false)
  })

  test.each(['config', 'included', '../included'])(
    'a filter added to %s between two turns',
    async (file) => {
      const { git, write, turn, tripwire } = await startWithEdits()
      write({ '.gitattributes': '* filter=own' })
      if (file !== 'config') git('config', 'include.path', file)
      await turn(() => undefined)
      git('config', '--file', `.git/${file}`, 'filter.own.clean', tripwire.command)

      await turn(() => undefined)

      expect(tripwire.hasRun()).toBe(false)
    },
  )

  test('its hooks', async () => {
    const { git, look, tripwire } = await startWithEdits()
    git('config', 'core.hooksPath', dirname(tripwire.path))

    await Promise.all(look())

    expect(tripwire.hasRun()).toBe(false)
  })

  test('its gpg, for a signed commit', async () => {
    const { git, write, look, tripwire } = await startWithEdits()
    const signature = 'gpgsig -----BEGIN PGP SIGNATURE-----\n -----END PGP SIGNATURE-----'
    write({ signed: git('cat-file', 'commit', 'HEAD').replace('\n\n', `\n${signature}\n\n`) })
    git('update-ref', 'HEAD', git('hash-object', '-w', '-t', 'commit', 'signed'))
    git('config', 'log.showSignature', 'true')
    git('config', 'gpg.program', tripwire.path)

    await Promise.all(look())

    expect(tripwire.hasRun()).toBe(false)
  })

  test('its remote’s program, for what a partial clone lacks', async () => {
    const { git, at, look, tripwire } = await startWithEdits()
    const blobId = git('rev-parse', 'HEAD:edited')
    rmSync(at(`.git/objects/${blobId.slice(0, 2)}/${blobId.slice(2)}`))
    git('config', 'remote.origin.url', makeTempFolder())
    git('config', 'remote.origin.promisor', 'true')
    git('config', 'remote.origin.uploadpack', tripwire.command)

    await Promise.allSettled(look())

    expect(tripwire.hasRun()).toBe(false)
  })

  test('a submodule’s filter', async () => {
    const { git, at, write, look, tripwire } = await startWithEdits()
    write({ '.gitmodules': '[submodule "Kit"]\npath = Kit\n' })
    const submodule = makeRepository(at('Kit'))
    submodule.commit({ file: 'old\n', '.gitattributes': '* filter=inner' })
    git('add', 'Kit')
    git('commit', '--message', 'Add Kit')
    submodule.write({ file: 'new\n' })
    submodule.git('config', 'filter.inner.clean', tripwire.command)

    await Promise.all(look())

    expect(tripwire.hasRun()).toBe(false)
  })
})

test('looking never rewrites the index, which would take its lock', async () => {
  const { at, look } = await startWithEdits()
  const before = statSync(at('.git/index')).mtimeMs

  await Promise.all(look())

  expect(statSync(at('.git/index')).mtimeMs).toBe(before)
})

test('the changes show while an agent holds the lock', async () => {
  const { write, status } = await startWithEdits()
  write({ '.git/index.lock': '' })

  expect((await status()).files).toMatchObject([{ mark: 'modified' }])
})
