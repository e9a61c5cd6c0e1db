import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { abbreviateHome } from '../../services/projects/describeProject'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

/** A card for each shared folder that the bridge could not read, as projects may be missing. */
export function RootProblems() {
  const { roots = [], homeFolder } = useStore(useMac().projects.store)

  return roots
    .filter(({ problem }) => problem !== undefined)
    .map(({ path, problem }) => (
      <Card key={path} role="alert">
        <Text variant="smallStrong" tone="warning">
          Couldn’t look in {abbreviateHome(path, homeFolder)}
        </Text>
        <Text variant="small" tone="secondary">
          {problem}
        </Text>
      </Card>
    ))
}
