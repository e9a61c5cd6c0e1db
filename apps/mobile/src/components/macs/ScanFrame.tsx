import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { centered, space, type Tone } from '../../theme'
import { Brackets } from '../ui/Brackets'

const MAX_SIDE = 400

interface Props {
  tone: Tone
  /** Of the screen's height. */
  share?: number
  isHidden?: boolean
  children: ReactNode
}

export function ScanFrame({ tone, share = 0.38, isHidden, children }: Props) {
  const { width, height } = useWindowDimensions()
  const side = Math.min(width - 2 * space.xxl, height * share, MAX_SIDE)

  return (
    <View style={[styles.stage, isHidden && styles.hidden]}>
      <View style={[centered, { width: side, height: side }]}>
        {children}
        <Brackets tone={tone} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { ...centered, flexGrow: 1, paddingVertical: space.md },
  hidden: { display: 'none' },
})
