import type { ReactNode } from 'react'

import { fileNameOf } from '../../../services/common/paths'
import { describePlace, type FilePlace } from '../../../services/projects/viewer/filePlace'
import { ScreenHeader } from '../../ui/ScreenHeader'

interface Props {
  place: FilePlace
  size?: number
  children?: ReactNode
}

export function FileHeader({ place, size, children }: Props) {
  return (
    <ScreenHeader title={fileNameOf(place.path)} subtitle={describePlace(place, size)}>
      {children}
    </ScreenHeader>
  )
}
