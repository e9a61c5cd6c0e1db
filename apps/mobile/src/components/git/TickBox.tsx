import type { ChangedFile } from '@farperch/protocol'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { relativeTo } from '../../services/common/paths'
import { EMPTY_COMMIT_DRAFT, isTicked } from '../../services/git/commitService'
import { centered } from '../../theme'
import { Icon } from '../ui/Icon'
import { Touchable } from '../ui/Touchable'

/** Says whether a file goes into the next commit. */
export function TickBox({ projectPath, file }: { projectPath: string; file: ChangedFile }) {
  const { commits } = useMac()
  const isOn = useStore(commits.store, ({ drafts }) =>
    isTicked(drafts[projectPath] ?? EMPTY_COMMIT_DRAFT, file),
  )

  return (
    <Touchable
      role="checkbox"
      aria-label={`Commit ${relativeTo(projectPath, file.path)}`}
      aria-checked={isOn}
      onPress={() => commits.tick(projectPath, [file], !isOn)}
      style={styles.box}
    >
      <Icon glyph={isOn ? SquareCheck : Square} size={22} tone={isOn ? 'accent' : 'faint'} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  box: { ...centered, alignSelf: 'stretch' },
})
