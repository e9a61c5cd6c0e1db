import { FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

/** Xcode's tools print notices around their JSON, and some of those start with a brace. */
function cutOutJson(output: string): string {
  const lines = output.split('\n').map((line) => line.trimEnd())
  const first = lines.findIndex((line) => line === '{' || line === '[')
  const last = lines.findLastIndex((line) => line === '}' || line === ']')

  return first === -1 ? output : lines.slice(first, last + 1).join('\n')
}

export function parseToolJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  output: string,
): Output {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), cutOutJson(output))
  if (parsed.success) return parsed.output

  throw new FarperchError(
    'unavailable',
    'Xcode’s answer couldn’t be read. Open Xcode on the Mac to check that it works.',
  )
}
