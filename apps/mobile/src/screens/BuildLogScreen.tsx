import type { StaticScreenProps } from '@react-navigation/native'

type Props = StaticScreenProps<{ runId: string }>

export function BuildLogScreen(_props: Props) {
  return null
}
