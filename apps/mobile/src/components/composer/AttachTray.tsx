import AtSign from 'lucide-react-native/icons/at-sign'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Monitor from 'lucide-react-native/icons/monitor'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import type { AttachTrayState } from '../../hooks/composer/useAttachTray'
import { row, space } from '../../theme'
import { ErrorText } from '../ui/ErrorText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { ErrorSheet } from './ErrorSheet'
import { Tray, TrayNote, TrayRow } from './Tray'

interface Props {
  tray: AttachTrayState
  agentLabel: string
  /** Undefined until the agent has reported its capabilities. */
  acceptsImages?: boolean
  onMention: () => void
}

export function AttachTray({ tray, agentLabel, acceptsImages = true, onMention }: Props) {
  const { error, rejections, pickFrom, close } = tray
  if (error?.code === 'permission_missing') {
    return <ErrorSheet title="Can’t add an image" error={error} onClose={close} />
  }

  const message = error?.message ?? rejections.join('\n')
  if (message) {
    return (
      <Tray>
        <View style={styles.rejections}>
          <View style={styles.text}>
            <ErrorText error={{ message }} />
          </View>
          <IconButton kind="quiet" label="Dismiss" icon={X} onPress={close} />
        </View>
      </Tray>
    )
  }

  return (
    <Tray>
      {acceptsImages ? (
        <>
          <TrayRow
            leading={<Icon glyph={Images} size={18} tone="accent" />}
            label="Photo library"
            onPress={() => pickFrom('library')}
          />
          <TrayRow
            leading={<Icon glyph={Camera} size={18} tone="accent" />}
            label="Take a photo"
            onPress={() => pickFrom('camera')}
          />
          <TrayRow
            leading={<Icon glyph={Monitor} size={18} tone="accent" />}
            label="Mac’s screen"
            onPress={() => pickFrom('screen')}
          />
        </>
      ) : (
        <TrayNote>{`${agentLabel} doesn’t take images. Switch agent to send one.`}</TrayNote>
      )}
      <TrayRow
        leading={<Icon glyph={AtSign} size={18} tone="accent" />}
        label="Mention a file"
        onPress={onMention}
      />
    </Tray>
  )
}

const styles = StyleSheet.create({
  rejections: { ...row, paddingLeft: space.inset, paddingRight: 6 },
  text: { flex: 1, paddingVertical: space.sm },
})
