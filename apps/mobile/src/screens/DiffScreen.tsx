import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'

import { Review, type ReviewProps } from '../components/changes/Review'
import { Screen } from '../components/ui/Screen'

type Props = StaticScreenProps<Omit<ReviewProps, 'onPathChange'>>

export function DiffScreen({ route: { params } }: Props) {
  const navigation = useNavigation()

  return (
    <Screen reachesBottom isFullWidth>
      <Review
        {...params}
        onPathChange={(path) => navigation.dispatch(CommonActions.setParams({ path }))}
      />
    </Screen>
  )
}
