import Copy from 'lucide-react-native/icons/copy'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'

import { useApp } from '../../hooks/common/useApp'
import { useAskInProject } from '../../hooks/projects/useAskInProject'
import { relativeTo } from '../../services/common/paths'
import type { EntryRow } from '../../services/projects/treeRows'
import { mentionFile } from '../../services/projects/viewer/askAbout'
import { ActionSheet } from '../ui/ActionSheet'

interface Props {
  projectPath: string
  row: EntryRow
  onClose: () => void
}

export function EntryMenu({ projectPath, row: { path, entry }, onClose }: Props) {
  const { device, toasts } = useApp()
  const ask = useAskInProject(projectPath)

  function copyPath(): void {
    device.clipboard.write(path)
    toasts.show('Path copied')
  }

  return (
    <ActionSheet
      title={entry.name}
      onClose={onClose}
      actions={[
        {
          label: `Ask about this ${entry.kind}`,
          icon: MessageSquarePlus,
          onPress: () => ask.run(mentionFile(relativeTo(projectPath, path))),
        },
        { label: 'Copy path', icon: Copy, onPress: copyPath },
      ]}
    />
  )
}
