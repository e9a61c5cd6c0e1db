import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { captureErrors } from '../support/captureErrors'
import { fc } from '../support/properties'
import { createTestGit, makeGitProject } from '../support/testGit'
import { until } from '../support/until'
import { startBridgeProcess } from './bridgeProcess'
import { startFaultyPhone } from './faultyPhone'
import { SEEDS } from './storm'

const COMMITS_IN_A_STORM = 4
/** Roughly a commit's duration with these hooks, so faults occur before, during and after it. */
const MAX_PAUSE_MS = 400

async function startCommitting() {
  captureErrors()
  const bridge = await startBridgeProcess({ git: createTestGit() })
  const projectPath = join(bridge.root, 'Tides')
  const project = makeGitProject(projectPath)
  project.commit({ 'ticked.txt': '', 'staged.txt': '' })
  project.write({ 'staged.txt': 'not ticked' })
  project.git('add', 'staged.txt')
  for (const hook of ['pre-commit', 'post-commit']) {
    project.writeScript(`.git/hooks/${hook}`, 'sleep 0.1')
  }
  const phone = await startFaultyPhone(await bridge.invite())

  async function untilIdle() {
    await phone.untilConnected()
    await until(() => {
      const status = phone.mac().commits.store.getState().attempts[projectPath]?.status
      return status === undefined || status === 'failed'
    })
  }

  /** Acts as a user would: checks the list, and commits the file if it is still there. */
  async function tapCommit(message) {
    const { changes, git, commits } = phone.mac()
    const { repository } = await changes.fetchStatus(projectPath)
    const files = repository.files.filter(({ path }) => path === project.at('ticked.txt'))
    if (files.length === 0) return false

    const branch = await git.fetchBranchState(projectPath)
    commits.writeMessage(projectPath, message)
    void commits.commit(projectPath, files, branch)
    return true
  }

  return { ...project, projectPath, bridge, phone, tapCommit, untilIdle }
}

const pausesFor = (seed) =>
  fc.sample(fc.noBias(fc.nat(MAX_PAUSE_MS)), { seed, numRuns: COMMITS_IN_A_STORM })

const EACH_ONCE = 'Edit 3\nEdit 2\nEdit 1\nEdit 0\nStart'

describe.each(SEEDS)('with seed %i', (seed) => {
  test('a commit whose connection is cut is made once, with no second tap', async () => {
    const { git, write, projectPath, phone, tapCommit, untilIdle } = await startCommitting()

    for (const [index, pauseMs] of pausesFor(seed).entries()) {
      write({ 'ticked.txt': `edit ${index}` })
      await tapCommit(`Edit ${index}`)
      await sleep(pauseMs)
      phone.dropConnection()
      await untilIdle()

      expect(phone.mac().commits.store.getState().drafts[projectPath].message).toBe('')
    }

    expect(git('log', '--format=%s')).toBe(EACH_ONCE)
  })

  test('when the app or the bridge dies, trying again commits once and keeps what was staged', async () => {
    const { git, write, listStatus, bridge, phone, tapCommit, untilIdle } = await startCommitting()

    for (const [index, pauseMs] of pausesFor(seed).entries()) {
      write({ 'ticked.txt': `edit ${index}` })
      await tapCommit(`Edit ${index}`)
      await sleep(pauseMs)
      await (index % 2 === 0 ? bridge.killAndRestart() : phone.killApp())

      do await untilIdle()
      while (await tapCommit(`Edit ${index}`))
    }

    expect(git('log', '--format=%s')).toBe(EACH_ONCE)
    expect(listStatus()).toEqual(['M. staged.txt'])
  })
})
