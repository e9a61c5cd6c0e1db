import type { StaticScreenProps } from '@react-navigation/native'

type Props = StaticScreenProps<{ projectPath: string; path: string }>

export function DiffScreen(_props: Props) {
  return null
}
