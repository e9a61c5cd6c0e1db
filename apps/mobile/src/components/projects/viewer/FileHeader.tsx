import type { ReactNode } from 'react'

import { fileNameOf } from '../../../services/common/paths'
import { describeLocation, type FileLocation } from '../../../services/projects/viewer/fileLocation'
import { ScreenHeader } from '../../ui/ScreenHeader'

interface Props {
  location: FileLocation
  size?: number
  children?: ReactNode
}

export function FileHeader({ location, size, children }: Props) {
  return (
    <ScreenHeader title={fileNameOf(location.path)} subtitle={describeLocation(location, size)}>
      {children}
    </ScreenHeader>
  )
}
