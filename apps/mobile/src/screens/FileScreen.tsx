import type { StaticScreenProps } from '@react-navigation/native'

type Props = StaticScreenProps<{ path: string; line?: number }>

export function FileScreen(_props: Props) {
  return null
}
