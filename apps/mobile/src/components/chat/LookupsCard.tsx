import { countOf } from '@farperch/protocol'
import FileSearch from 'lucide-react-native/icons/file-search'
import Search from 'lucide-react-native/icons/search'
import { Fragment } from 'react'

import { summariseFiles } from '../../services/chat/transcript/toolSummary'
import type { ToolPart } from '../../types/chat'
import { Text } from '../ui/Text'
import { FoldCard } from './FoldCard'
import { ToolDetail } from './ToolDetail'

function summariseReads(reads: ToolPart[]): string | undefined {
  return summariseFiles(reads.flatMap(({ files }) => files)) ?? reads[0]?.title
}

function describe(tools: ToolPart[]) {
  const reads = summariseReads(tools.filter(({ action }) => action === 'read'))
  const searchCount = tools.filter(({ action }) => action === 'search').length
  if (!reads) {
    return {
      icon: Search,
      label: 'Searched',
      summary: searchCount === 1 ? 'once' : `${searchCount} times`,
    }
  }

  const searches = searchCount > 0 ? ` · ${countOf(searchCount, 'search', 'searches')}` : ''
  return { icon: FileSearch, label: 'Read', summary: reads + searches }
}

export function LookupsCard({ tools }: { tools: ToolPart[] }) {
  return (
    <FoldCard {...describe(tools)} tone="accent">
      {tools.map(({ toolId, action, title, files, output }) => {
        // A search names the folder that it looked in, which the viewer cannot open.
        const filesRead = action === 'read' ? files : []
        return (
          <Fragment key={toolId}>
            {filesRead.length === 0 && <Text variant="small">{title}</Text>}
            <ToolDetail files={filesRead} output={output} />
          </Fragment>
        )
      })}
    </FoldCard>
  )
}
