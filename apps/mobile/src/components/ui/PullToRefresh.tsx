import { RefreshControl, type RefreshControlProps } from 'react-native'

import { colors, tones } from '../../theme'

/** A list's `refreshControl`. Android hands it the list as its children, so all props are passed on. */
export function PullToRefresh(props: RefreshControlProps) {
  return (
    <RefreshControl
      tintColor={tones.accent}
      colors={[tones.accent]}
      progressBackgroundColor={colors.sheet}
      {...props}
    />
  )
}
