import type { StaticScreenProps } from '@react-navigation/native'

type Props = StaticScreenProps<{ path: string }>

export function ImageScreen(_props: Props) {
  return null
}
