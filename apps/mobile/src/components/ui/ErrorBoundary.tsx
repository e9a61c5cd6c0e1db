import { Component, type ReactNode } from 'react'

import { Button } from './Button'
import { FailureNotice } from './FailureNotice'
import { Screen } from './Screen'

interface Props {
  navigation?: { canGoBack: () => boolean; goBack: () => void }
  children: ReactNode
}

/** Shows a way out when its children throw. React has no hook for this, so it is a class. */
export class ErrorBoundary extends Component<Props> {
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
  return <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
}
