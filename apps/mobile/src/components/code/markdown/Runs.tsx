import { StyleSheet, Text as NativeText } from 'react-native'

import { useAction } from '../../../hooks/common/useAction'
import { useApp } from '../../../hooks/common/useApp'
import type { Run } from '../../../services/code/markdown/inline'
import { fonts, tones } from '../../../theme'

function styleOf({ isBold, isItalic, isStruck, isCode }: Run) {
  return [
    isItalic && styles.italic,
    isBold && styles.bold,
    isStruck && styles.struck,
    isCode && styles.code,
  ]
}

function Link({ run, url }: { run: Run; url: string }) {
  const { links } = useApp().device
  const open = useAction(() => links.open(url))

  return (
    <NativeText role="link" onPress={() => open.run()} style={[styleOf(run), styles.link]}>
      {run.text}
    </NativeText>
  )
}

/** Styled words. They go inside a Text, and take its size. */
export function Runs({ runs }: { runs: Run[] }) {
  return runs.map((run, index) =>
    run.url ? (
      <Link key={index} run={run} url={run.url} />
    ) : (
      <NativeText key={index} style={styleOf(run)}>
        {run.text}
      </NativeText>
    ),
  )
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.strong },
  italic: { fontFamily: fonts.italic },
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: fonts.code, fontSize: 13.5, color: tones.warning },
  link: { color: tones.accent, textDecorationLine: 'underline' },
})
