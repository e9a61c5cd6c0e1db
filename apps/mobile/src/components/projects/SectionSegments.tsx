import { StyleSheet } from 'react-native'

import { space } from '../../theme'
import { Segments } from '../ui/Segments'

export type Section = 'files' | 'changes' | 'builds' | 'scripts'

interface Props {
  changeCount: number
  canBuild: boolean
  section: Section
  onSelect: (section: Section) => void
}

export function SectionSegments({ changeCount, canBuild, section, onSelect }: Props) {
  const segments: { id: Section; label: string }[] = [
    { id: 'files', label: 'Files' },
    { id: 'changes', label: changeCount > 0 ? `Changes · ${changeCount}` : 'Changes' },
  ]
  if (canBuild) segments.push({ id: 'builds', label: 'Builds' })
  segments.push({ id: 'scripts', label: 'Scripts' })

  return (
    <Segments
      label="Section"
      segments={segments}
      selectedId={section}
      onSelect={onSelect}
      style={styles.segments}
    />
  )
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: space.lg, marginTop: 6 },
})
