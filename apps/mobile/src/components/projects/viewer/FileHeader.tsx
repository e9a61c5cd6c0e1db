import type { ReactNode } from 'react'

import { fileNameOf } from '../../../services/common/paths'
import { describeLocation, type FileLocation } from '../../../services/projects/viewer/fileLocation'
import { ScreenHeader } from '../../ui/ScreenHeader'

interface Props {
  place: FileLocation
  size?: number
  children?: ReactNode
}

export function FileHeader({ place, size, children }: Props) {
  return (
    <ScreenHeader title={fileNameOf(place.path)} subtitle={describeLocation(place, size)}>
      {children}
    </ScreenHeader>
  )
}
