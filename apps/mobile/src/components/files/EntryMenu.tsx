import Copy from 'lucide-react-native/icons/copy'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'

import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useMac } from '../../hooks/useMac'
import { useShowTab } from '../../hooks/useShowTab'
import type { EntryRow } from '../../services/files/treeRows'
import { relativeTo } from '../../services/text/paths'
import { ActionSheet } from '../ui/ActionSheet'

interface Props {
  projectPath: string
  row: EntryRow
  onClose: () => void
}

export function EntryMenu({ projectPath, row: { path, entry }, onClose }: Props) {
  const { device, toasts } = useApp()
  const { drafts } = useMac()
  const showTab = useShowTab()

  const ask = useAction(async () => {
    await drafts.addToProject(projectPath, `About \`${relativeTo(projectPath, path)}\`: `)
    showTab('Chat')
  })

  function copyPath(): void {
    device.clipboard.write(path)
    toasts.show('Path copied')
  }

  return (
    <ActionSheet
      title={entry.name}
      onClose={onClose}
      actions={[
        { label: `Ask about this ${entry.kind}`, icon: MessageSquarePlus, onPress: ask.run },
        { label: 'Copy path', icon: Copy, onPress: copyPath },
      ]}
    />
  )
}
