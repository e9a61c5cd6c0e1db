import { Component, type ReactNode } from 'react'

import { Button } from '../ui/Button'
import { FailureNotice } from '../ui/FailureNotice'
import { Screen } from '../ui/Screen'

interface Props {
  navigation?: { canGoBack: () => boolean; goBack: () => void }
  children: ReactNode
}

/** Shows a way out when its children throw. React has no hook for this, so it is a class. */
export class CrashBoundary extends Component<Props> {
  override state = { hasCrashed: false }

  static getDerivedStateFromError() {
    return { hasCrashed: true }
  }

  override render() {
    const { navigation, children } = this.props
    if (!this.state.hasCrashed) return children

    return (
      <Screen>
        <FailureNotice
          title="This screen stopped working"
          message="Your chats are saved, and your Mac carries on with its work."
          onRetry={() => this.setState({ hasCrashed: false })}
        >
          {navigation?.canGoBack() && (
            <Button kind="quiet" label="Go back" onPress={() => navigation.goBack()} />
          )}
        </FailureNotice>
      </Screen>
    )
  }
}

/** A navigator's `screenLayout`, so that one screen's crash leaves the others standing. */
export function guardScreen({ navigation, children }: Props) {
  return <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
}
