import FolderGit2 from 'lucide-react-native/icons/folder-git-2'
import Hammer from 'lucide-react-native/icons/hammer'
import Layers from 'lucide-react-native/icons/layers'
import Package from 'lucide-react-native/icons/package'

import type { Project } from '../../stores/projectStore'
import type { Tone } from '../../theme'
import type { Glyph } from '../ui/Icon'
import { IconTile } from '../ui/IconTile'

const ICONS: Record<Project['kind'], { glyph: Glyph; tone: Tone }> = {
  workspace: { glyph: Layers, tone: 'accent' },
  project: { glyph: Hammer, tone: 'failed' },
  package: { glyph: Package, tone: 'warning' },
  folder: { glyph: FolderGit2, tone: 'good' },
}

export function ProjectTile({ kind }: Pick<Project, 'kind'>) {
  return <IconTile {...ICONS[kind]} />
}
