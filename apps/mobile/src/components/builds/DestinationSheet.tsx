import { MY_MAC, type Simulator } from '@farperch/protocol'
import { useQuery } from '@tanstack/react-query'
import { Fragment } from 'react'

import { useProjectBuilds } from '../../hooks/builds/useProjectBuilds'
import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import type { Destination } from '../../services/builds/choiceService'
import { QueryView } from '../connection/QueryView'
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

export function DestinationSheet({ projectPath, onClose }: Props) {
  const { builds } = useMac()
  const { choice } = useProjectBuilds(projectPath)
  const simulatorList = useQuery({
    queryKey: ['simulators'],
    queryFn: builds.choices.listSimulators,
  })

  async function chooseAndClose(destination?: Destination): Promise<void> {
    if (destination) await builds.choices.chooseDestination(projectPath, destination)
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
    <Sheet title="Destination" onClose={onClose}>
      <ErrorText error={choose.error} />
      <ChoiceRows
        choices={[{ id: MY_MAC.id, label: MY_MAC.name }]}
        selectedIds={[choice.simulatorId]}
        onPick={() => choose.run(MY_MAC)}
      />
      <QueryView query={simulatorList} subject="the simulators">
        {renderRuntimes}
      </QueryView>
    </Sheet>
  )
}
