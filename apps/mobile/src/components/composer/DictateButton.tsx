import { useFocusEffect } from '@react-navigation/native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Mic from 'lucide-react-native/icons/mic'
import { useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { tones, wash } from '../../theme'
import { IconButton } from '../ui/IconButton'
import { ErrorSheet } from './ErrorSheet'

export function DictateButton({ sessionId }: { sessionId: string }) {
  const { dictation } = useMac().composer
  const { run, isRunning, error } = useAction(() => dictation.listen(sessionId), {
    showsOwnError: true,
  })
  const [dismissedError, setDismissedError] = useState<Error>()

  // Stops dictation on blur, so the microphone is never on while this button is off screen.
  useFocusEffect(useCallback(() => dictation.stop, [dictation]))

  if (isRunning) {
    return (
      <IconButton
        kind="quiet"
        label="Finish dictating"
        icon={AudioLines}
        tone="failed"
        onPress={dictation.stop}
        style={styles.listening}
      />
    )
  }

  return (
    <>
      <IconButton kind="quiet" label="Dictate" icon={Mic} onPress={run} />
      {error && error !== dismissedError && (
        <ErrorSheet title="Can’t dictate" error={error} onClose={() => setDismissedError(error)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  listening: { borderWidth: 1, borderColor: tones.failed, backgroundColor: wash('failed') },
})
