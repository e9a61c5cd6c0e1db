import { RefreshControl, type RefreshControlProps } from 'react-native'

import { colors, tones } from '../../theme'

/** A list's `refreshControl`. It forwards all props, as Android passes the list as `children`. */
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
