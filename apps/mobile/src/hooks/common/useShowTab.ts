import { useNavigation } from '@react-navigation/native'

export type TabName = 'Chat' | 'Projects' | 'Screen' | 'Settings'

/** Returns a function that pops the stack back to Home and selects a tab. */
export function useShowTab(): (tab: TabName) => void {
  const navigation = useNavigation()
  return (tab) => navigation.navigate('Home', { screen: tab }, { pop: true })
}
