import type { StaticScreenProps } from '@react-navigation/native'
import { useCallback } from 'react'
import { useStore } from 'zustand'

import { Screen } from '../components/ui/Screen'
import { FileFromMac } from '../components/viewer/FileFromMac'
import { FileHeader } from '../components/viewer/FileHeader'
import { ImageFile } from '../components/viewer/ImageFile'
import { TextFile } from '../components/viewer/TextFile'
import { useMac } from '../hooks/useMac'
import { useProjectLoad } from '../hooks/useProjectLoad'
import { placeFile } from '../services/viewer/filePlace'

type Props = StaticScreenProps<{ path: string; line?: number; projectPath?: string }>

export function FileScreen({ route }: Props) {
  const { path, line, projectPath } = route.params
  const { viewer, projectStore } = useMac()
  const projects = useStore(projectStore, (state) => state.projects)
  const place = placeFile(projects, path, projectPath)
  const read = useCallback(() => viewer.read(path), [viewer, path])
  const loaded = useProjectLoad(place.projectPath, read)

  return (
    <Screen reachesBottom isFullWidth>
      {loaded.status !== 'ready' && <FileHeader place={place} />}
      <FileFromMac loaded={loaded} subject="the file">
        {(content) =>
          'image' in content ? (
            <ImageFile place={place} {...content} />
          ) : (
            <TextFile key={line} place={place} line={line} {...content} />
          )
        }
      </FileFromMac>
    </Screen>
  )
}
