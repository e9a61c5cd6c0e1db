import PanelLeft from 'lucide-react-native/icons/panel-left'
import SquarePen from 'lucide-react-native/icons/square-pen'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow'
import { useMac } from '../../hooks/common/useMac'
import { MacHeader } from '../macs/MacHeader'
import { IconButton } from '../ui/IconButton'

/** Leave out `onShowSessions` where the list is already beside the chat. */
export function ChatHeader({ onShowSessions }: { onShowSessions?: () => void }) {
  const { sessions } = useMac()
  const title = useStore(sessions.store, ({ current }) => current.title)
  const startNew = useAction(sessions.startNew)
  const isKeyboardUp = useKeyboardState(({ isVisible }) => isVisible)
  const isShortWindow = useIsShortWindow()

  // On a phone on its side, the keyboard leaves room for only the composer and a few lines.
  if (isShortWindow && isKeyboardUp) return null

  return (
    <MacHeader
      title={title}
      leading={
        onShowSessions && <IconButton label="Sessions" icon={PanelLeft} onPress={onShowSessions} />
      }
      trailing={<IconButton label="New chat" icon={SquarePen} onPress={startNew.run} />}
    />
  )
}
