import type { StaticScreenProps } from '@react-navigation/native'

type Props = StaticScreenProps<{ path: string; section?: 'files' | 'changes' | 'builds' }>

export function ProjectScreen(_props: Props) {
  return null
}
