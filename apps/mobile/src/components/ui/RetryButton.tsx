import RotateCw from 'lucide-react-native/icons/rotate-cw'

import { Button, type ButtonProps } from './Button'

export function RetryButton(props: Pick<ButtonProps, 'onPress' | 'isBusy' | 'style'>) {
  return <Button label="Retry" icon={RotateCw} {...props} />
}
