import Copy from 'lucide-react-native/icons/copy'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'

import { useApp } from '../../hooks/useApp'
import { useAskInProject } from '../../hooks/useAskInProject'
import type { EntryRow } from '../../services/files/treeRows'
import { relativeTo } from '../../services/text/paths'
import { mentionFile } from '../../services/viewer/askAbout'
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
