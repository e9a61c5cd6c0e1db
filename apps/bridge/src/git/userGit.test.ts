import { afterTest } from '../../../../test/support/afterTest'
import { createProcesses } from '../system/processes'
import { createUserGit, MAX_SILENCE_MS } from './userGit'

function runInPlaceOfGit(script) {
  const processes = createProcesses()
  afterTest(processes.endAll)
  return createUserGit(processes, { command: 'sh', args: ['-c', script, 'git'] }, '/')([])
}

test('a command that stays silent, as behind a keychain dialog, is stopped', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  const running = runInPlaceOfGit('sleep 600')

  jest.advanceTimersByTime(MAX_SILENCE_MS)
  jest.useRealTimers()

  await expect(running).rejects.toThrow('Git was silent for two minutes')
})

test('a failure shows the end of a long output, without its progress lines', async () => {
  const running = runInPlaceOfGit('seq 100000; printf "1%%\\r50%%\\r100%%\\nfailed\\r\\n"; exit 1')

  await expect(running).rejects.toThrow(/^.{1,8100}100000\n100%\nfailed$/s)
})
