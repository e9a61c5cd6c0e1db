import Globe from 'lucide-react-native/icons/globe'
import Pencil from 'lucide-react-native/icons/pencil'
import Unlink from 'lucide-react-native/icons/unlink'

import type { Mac } from '../../db/macTable'
import { useApp } from '../../hooks/common/useApp'
import { ActionSheet } from '../ui/ActionSheet'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { TextInputSheet } from '../ui/TextInputSheet'
import { VpnAddressSheet } from './AddressSheets'

export type MacSheetKind = 'menu' | 'rename' | 'vpn' | 'unpair'

interface Props {
  mac: Mac
  /** The name as the Mac's row shows it, made distinct from any Mac of the same name. */
  shownName: string
  kind: MacSheetKind
  onOpen: (kind: MacSheetKind) => void
  onClose: () => void
}

/** A paired Mac's menu, and the sheets that the menu opens. */
export function MacSheet({ mac, shownName, kind, onOpen, onClose }: Props) {
  const { macs } = useApp()

  switch (kind) {
    case 'menu':
      return (
        <ActionSheet
          title={shownName}
          actions={[
            { label: 'Rename', icon: Pencil, onPress: () => onOpen('rename') },
            { label: 'Set the VPN address', icon: Globe, onPress: () => onOpen('vpn') },
            {
              label: 'Unpair…',
              icon: Unlink,
              isDestructive: true,
              onPress: () => onOpen('unpair'),
            },
          ]}
          onClose={onClose}
        />
      )
    case 'rename':
      return (
        <TextInputSheet
          title="Rename this Mac"
          explanation="The name changes on this phone only."
          field={{ label: 'Name', autoCapitalize: 'words', selectTextOnFocus: true }}
          initialText={mac.name}
          submitLabel="Save"
          onSubmit={(text) => macs.rename(mac, text)}
          onClose={onClose}
        />
      )
    case 'vpn':
      return <VpnAddressSheet mac={mac} onClose={onClose} />
    case 'unpair':
      return (
        <ConfirmSheet
          title={`Unpair ${shownName}?`}
          message="This phone forgets the Mac’s keys, chats, images and logs. If the Mac can be reached now, it stops what this phone started and deletes its copies of the chats. Your projects stay as they are."
          confirmLabel="Unpair this Mac"
          onConfirm={() => macs.unpair(mac)}
          onClose={onClose}
        />
      )
  }
}
