import { Fragment } from 'react'

import type { ToolPart } from '../../types/chat'
import { DiffCard } from '../code/DiffCard'
import { PlainCode } from '../code/PlainCode'
import { FileLink } from './FileLink'
import { ToolOutput } from './ToolOutput'

type Props = Partial<Pick<ToolPart, 'command' | 'diffs' | 'files' | 'output'>>

/** All that there is to show of a tool call, whether it is proposed or done. */
export function ToolDetail({ command, diffs, files = [], output = '' }: Props) {
  return (
    <>
      {command !== undefined && <PlainCode>{command}</PlainCode>}
      {diffs?.map((diff, index) => (
        <Fragment key={index}>
          <FileLink file={files.find(({ path }) => path === diff.path) ?? diff} />
          <DiffCard diff={diff} />
        </Fragment>
      ))}
      {!diffs && files.map((file, index) => <FileLink key={index} file={file} />)}
      {output.trim() !== '' && <ToolOutput output={output.trimEnd()} />}
    </>
  )
}
