import Settings from 'lucide-react-native/icons/settings'

import { useAction } from '../../hooks/common/useAction'
import { useApp } from '../../hooks/common/useApp'
import { Button, type ButtonProps } from './Button'

/** Opens this app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton(props: Partial<Pick<ButtonProps, 'kind' | 'label' | 'style'>>) {
  const open = useAction(useApp().device.links.openSettings)
  return (
    <Button kind="primary" label="Open Settings" icon={Settings} onPress={open.run} {...props} />
  )
}
