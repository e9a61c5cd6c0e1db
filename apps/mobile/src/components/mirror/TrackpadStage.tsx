import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import { StyleSheet } from 'react-native'

import { row, space, TOUCH_TARGET } from '../../theme'
import { IconButton } from '../ui/IconButton'
import { ButtonTray } from './ButtonTray'
import { DesktopButtons } from './DesktopButtons'
import { Stage } from './Stage'
import { TrackpadCard } from './TrackpadCard'
import { ZoomButton } from './ZoomButton'

const TRAY_BOTTOM = 20
const ROOM_FOR_TRAY = TRAY_BOTTOM + TOUCH_TARGET + space.sm

interface Props {
  hasButtons: boolean
  onShowGestures: () => void
}

/** The picture across the top, with the trackpad and its buttons below. */
export function TrackpadStage({ hasButtons, onShowGestures }: Props) {
  return (
    <>
      <Stage fit="width" coveredHeight={hasButtons ? ROOM_FOR_TRAY : 0}>
        <TrackpadCard hasButtons={hasButtons} />
      </Stage>
      {hasButtons && (
        <ButtonTray style={styles.tray}>
          <DesktopButtons />
          <ZoomButton />
          <IconButton
            label="Gestures"
            icon={CircleQuestionMark}
            kind="quiet"
            onPress={onShowGestures}
          />
        </ButtonTray>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  tray: { ...row, position: 'absolute', alignSelf: 'center', bottom: TRAY_BOTTOM },
})
