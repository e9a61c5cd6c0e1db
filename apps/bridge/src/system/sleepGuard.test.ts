import { startSleepGuard } from './sleepGuard'

function startGuard() {
  const flagsInForce = new Set()
  function start(_program, [flag]) {
    flagsInForce.add(flag)
    return { end: () => flagsInForce.delete(flag) }
  }
  return { flagsInForce, guard: startSleepGuard({ start }, { command: 'caffeinate', args: [] }) }
}

const endlessWork = new Promise(() => undefined)

test('an idle bridge keeps the Mac awake only on mains power', async () => {
  const { guard, flagsInForce } = startGuard()

  await guard.during(Promise.resolve())

  expect([...flagsInForce]).toEqual(['-s'])
})

test('the Mac stays awake on battery while any work goes on', async () => {
  const { guard, flagsInForce } = startGuard()
  guard.during(endlessWork)

  await guard.during(Promise.resolve())

  expect([...flagsInForce]).toEqual(['-s', '-i'])
})
