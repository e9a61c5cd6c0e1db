import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { useAction } from '../../hooks/common/useAction'
import { useMac } from '../../hooks/common/useMac'
import { colors, maxTextScales, row, space } from '../../theme'
import { Text } from '../ui/Text'
import { TextButton } from '../ui/TextButton'

/** An agent that cannot ask for approval starts read-only. This bar offers to allow edits. */
export function ReadOnlyBar({ agentLabel }: { agentLabel: string }) {
  const { chatOptions, chatOptionStore } = useMac().composer
  const editMode = useStore(chatOptionStore, ({ capabilities }) => capabilities?.editMode)
  const choose = useAction(chatOptions.choose)
  if (!editMode) return null

  return (
    <View style={styles.bar}>
      <Text
        variant="small"
        tone="secondary"
        maxFontSizeMultiplier={maxTextScales.tight}
        style={styles.text}
      >
        {`Read-only. Once allowed, ${agentLabel} may edit without asking.`}
      </Text>
      <TextButton label="Allow edits" onPress={() => choose.run('mode', editMode)} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    ...row,
    gap: space.md,
    paddingHorizontal: space.inset,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, paddingVertical: space.sm },
})
