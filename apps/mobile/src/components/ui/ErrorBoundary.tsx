import { Component, type ReactNode } from 'react'

import { Button } from './Button'
import { FailureNotice } from './FailureNotice'
import { Screen } from './Screen'

interface Props {
  navigation?: { canGoBack: () => boolean; goBack: () => void }
  children: ReactNode
}

/** Shows Retry and Go back when a child throws. It is a class, as React has no hook for this. */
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

/** A navigator's `screenLayout`, so that a crash in one screen does not unmount the others. */
export function errorBoundaryLayout({ navigation, children }: Props) {
  return <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
}
