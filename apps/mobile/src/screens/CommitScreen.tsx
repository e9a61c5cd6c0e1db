import type { StaticScreenProps } from '@react-navigation/native'

type Props = StaticScreenProps<{ projectPath: string; commitId: string }>

export function CommitScreen(_props: Props) {
  return null
}
