import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native'

import { ChangeSidebar } from '../components/changes/ChangeSidebar'
import { Review, type ReviewProps } from '../components/changes/Review'
import { Screen } from '../components/ui/Screen'
import { SplitView } from '../components/ui/SplitView'

type Props = StaticScreenProps<Omit<ReviewProps, 'onPathChange'>>

export function DiffScreen({ route: { params } }: Props) {
  const navigation = useNavigation()

  const showFile = (path?: string) => navigation.dispatch(CommonActions.setParams({ path }))

  return (
    <Screen omitsBottomInset isFullWidth>
      <SplitView sidebar={<ChangeSidebar {...params} onPathChange={showFile} />}>
        <Review {...params} onPathChange={showFile} />
      </SplitView>
    </Screen>
  )
}
