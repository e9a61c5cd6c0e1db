import { FUNCTION_KEYS, type Modifier, type NamedKey } from '@farperch/protocol'
import ArrowBigUp from 'lucide-react-native/icons/arrow-big-up'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Command from 'lucide-react-native/icons/command'
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left'
import Delete from 'lucide-react-native/icons/delete'
import Option from 'lucide-react-native/icons/option'
import { useEffect, useEffectEvent, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useMac } from '../../hooks/common/useMac'
import { TOUCH_TARGET } from '../../theme'
import { KeyCap, type KeyFace } from './KeyCap'

const REPEAT_MS = 70

/** Repeats the action between `start` and `stop`, as a held key does. */
function useRepeatWhileHeld(action: () => void) {
  const [isHeld, setIsHeld] = useState(false)
  const act = useEffectEvent(action)

  useEffect(() => {
    if (!isHeld) return undefined

    act()
    const timer = setInterval(() => act(), REPEAT_MS)
    return () => clearInterval(timer)
  }, [isHeld])

  return { start: () => setIsHeld(true), stop: () => setIsHeld(false) }
}

function PlainKey({ name, ...face }: KeyFace & { name: NamedKey }) {
  const { mirror } = useMac()
  const press = () => mirror.keyboard.pressKey(name)
  const repeat = useRepeatWhileHeld(press)

  return <KeyCap {...face} onPress={press} onLongPress={repeat.start} onPressOut={repeat.stop} />
}

function ModifierKey({ name, ...face }: KeyFace & { name: Modifier }) {
  const { mirror } = useMac()
  const isOn = useStore(mirror.keyboard.store, ({ modifiers }) => modifiers.includes(name))
  const isLocked = useStore(mirror.keyboard.store, ({ lockedModifiers }) =>
    lockedModifiers.includes(name),
  )

  return (
    <KeyCap
      {...face}
      role="switch"
      aria-checked={isOn}
      accessibilityHint="Applies to the next key or click. Hold to lock it."
      isOn={isOn}
      isLocked={isLocked}
      onPress={() => mirror.keyboard.toggleModifier(name)}
      onLongPress={() => mirror.keyboard.lockModifier(name)}
    />
  )
}

function EditingKeys() {
  return (
    <View style={styles.group}>
      <PlainKey name="left" label="Left arrow" icon={ArrowLeft} />
      <PlainKey name="up" label="Up arrow" icon={ArrowUp} />
      <PlainKey name="down" label="Down arrow" icon={ArrowDown} />
      <PlainKey name="right" label="Right arrow" icon={ArrowRight} />
      <PlainKey name="delete" label="Delete" icon={Delete} />
      <PlainKey name="return" label="Return" icon={CornerDownLeft} />
    </View>
  )
}

function FunctionKeys() {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" style={styles.scrollingGroup}>
      <PlainKey name="home" label="Home" isWide />
      <PlainKey name="end" label="End" isWide />
      <PlainKey name="pageUp" label="Page up" legend="PgUp" isWide />
      <PlainKey name="pageDown" label="Page down" legend="PgDn" isWide />
      {FUNCTION_KEYS.map((name) => (
        <PlainKey key={name} name={name} label={name.toUpperCase()} />
      ))}
    </ScrollView>
  )
}

/** The keys that a phone's keyboard lacks, in two groups that each stay on one row. */
export function MacKeys({ showsFunctionKeys }: { showsFunctionKeys: boolean }) {
  return (
    <>
      <View style={styles.group}>
        <PlainKey name="escape" label="Esc" />
        <PlainKey name="tab" label="Tab" />
        <ModifierKey name="command" label="Command" icon={Command} />
        <ModifierKey name="option" label="Option" icon={Option} />
        <ModifierKey name="control" label="Control" icon={ChevronUp} />
        <ModifierKey name="shift" label="Shift" icon={ArrowBigUp} />
      </View>
      {showsFunctionKeys ? <FunctionKeys /> : <EditingKeys />}
    </>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexGrow: 1 },
  scrollingGroup: { flexGrow: 1, flexBasis: 6 * TOUCH_TARGET },
})
