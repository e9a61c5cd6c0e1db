import { applyReport, applyUpdate, describeConfig } from './chatOptions'

const NOTHING = { commands: [], options: [] }

/** Builds an option whose first value is selected. */
function select(id, category, ...values) {
  const options = values.map((value) => ({ value, name: value }))
  return { type: 'select', id, name: id, category, currentValue: values[0], options }
}

const report = (...configOptions) => applyReport(NOTHING, { configOptions })
const modeLabels = ({ modes }) => modes.choices.map(({ label }) => label)
const optionIds = (config) => describeConfig(config).options.map(({ id }) => id)

describe('a mode is called "Ask first"', () => {
  const mode = select('mode', 'mode', 'default', 'auto')

  test('where the agent is known to ask in it', () => {
    expect(modeLabels(describeConfig(report(mode), 'default'))).toEqual(['Ask first', 'auto'])
  })

  test('never for an agent that the bridge does not know', () => {
    expect(modeLabels(describeConfig(report(mode)))).toEqual(['default', 'auto'])
  })

  test('never while another option allows everything', () => {
    const config = report(mode, select('allow_all', 'permissions', 'on', 'off'))

    expect(modeLabels(describeConfig(config, 'default'))).toEqual(['default', 'auto'])
  })
})

test.each([
  ['a read-only agent that cannot ask first', ['ask', 'plan', 'agent'], 'agent'],
  ['an agent that already edits', ['agent', 'plan', 'ask'], undefined],
  ['an agent that can ask first', ['plan', 'default', 'auto'], undefined],
])('the switch to edits for %s', (_name, modeIds, editModeId) => {
  const config = report(select('mode', 'mode', ...modeIds))

  expect(describeConfig(config, 'default').editMode?.id).toBe(editModeId)
})

test('effort has one id for every agent, and other options keep theirs', () => {
  const config = report(
    select('reasoning_effort', 'thought_level', 'low'),
    select('fast-mode', 'speed', 'off'),
  )

  expect(optionIds(config)).toEqual(['effort', 'fast-mode'])
})

test('two options of one category stay apart', () => {
  const config = report(
    select('thinking', 'thought_level', 'on'),
    select('effort', 'thought_level', 'low'),
  )

  expect(optionIds(config)).toEqual(['thinking', 'effort'])
})

test('an option that the agent stops reporting is gone', () => {
  const config = applyUpdate(report(select('effort', 'thought_level', 'low')), {
    sessionUpdate: 'config_option_update',
    configOptions: [select('model', 'model', 'small')],
  })

  expect(optionIds(config)).toEqual([])
})

test('modes in ACP’s older form survive a report of the other options', () => {
  const modes = { currentModeId: 'plan', availableModes: [{ id: 'plan', name: 'Plan' }] }

  const config = applyReport(applyReport(NOTHING, { modes }), { configOptions: [] })

  expect(modeLabels(describeConfig(config))).toEqual(['Plan'])
})
