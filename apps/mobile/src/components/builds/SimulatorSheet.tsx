import type { Simulator } from '@farperch/protocol'
import { Fragment } from 'react'

import { useAction } from '../../hooks/useAction'
import { useMac } from '../../hooks/useMac'
import { useMacLoad } from '../../hooks/useMacLoad'
import { useProjectBuilds } from '../../hooks/useProjectBuilds'
import { FromMac } from '../macs/FromMac'
import { ChoiceRows } from '../ui/ChoiceRows'
import { ErrorText } from '../ui/ErrorText'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

interface Props {
  projectPath: string
  onClose: () => void
}

function toChoice({ id, name, isBooted }: Simulator) {
  return { id, label: name, description: isBooted ? 'Booted' : undefined }
}

export function SimulatorSheet({ projectPath, onClose }: Props) {
  const { buildChoices } = useMac()
  const { choice } = useProjectBuilds(projectPath)
  const loaded = useMacLoad(buildChoices.listSimulators)

  async function chooseAndClose(simulator?: Simulator): Promise<void> {
    if (simulator) await buildChoices.chooseSimulator(projectPath, simulator)
    onClose()
  }
  const choose = useAction(chooseAndClose, { showsOwnError: true })

  // The bridge lists booted simulators first, so their runtimes come first too.
  function renderRuntimes(simulators: Simulator[]) {
    const runtimes = [...new Set(simulators.map(({ runtime }) => runtime))]

    return runtimes.map((runtime) => (
      <Fragment key={runtime}>
        <Text role="heading" variant="smallStrong" tone="faint">
          {runtime}
        </Text>
        <ChoiceRows
          choices={simulators.filter((each) => each.runtime === runtime).map(toChoice)}
          selectedIds={[choice.simulatorId]}
          onPick={(id) => choose.run(simulators.find((each) => each.id === id))}
        />
      </Fragment>
    ))
  }

  return (
    <Sheet title="Simulator" onClose={onClose}>
      <ErrorText error={choose.error} />
      <FromMac loaded={loaded} subject="the simulators">
        {renderRuntimes}
      </FromMac>
    </Sheet>
  )
}
