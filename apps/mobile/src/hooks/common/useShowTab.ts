import { useNavigation } from '@react-navigation/native'

export type TabName = 'Chat' | 'Projects' | 'Screen' | 'Settings'

/** Goes back to Home, from however deep, and shows one of its tabs. */
export function useShowTab(): (tab: TabName) => void {
  const navigation = useNavigation()
  return (tab) => navigation.navigate('Home', { screen: tab }, { pop: true })
}
