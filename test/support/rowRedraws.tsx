import type * as BlockViewModule from '@farperch/mobile/src/components/chat/BlockView'
import { Profiler } from 'react'

import { afterTest } from './afterTest'

/** Wraps each chat row in a profiler. Call it before the app is rendered. */
export function watchRowRedraws() {
  const module = jest.requireActual<typeof BlockViewModule>(
    '@farperch/mobile/src/components/chat/BlockView',
  )
  const { BlockView } = module
  const redrawnKeys = new Set<string>()

  const spy = jest.spyOn(module, 'BlockView').mockImplementation((props) => (
    <Profiler id={props.block.key} onRender={(key) => redrawnKeys.add(key)}>
      <BlockView {...props} />
    </Profiler>
  ))
  afterTest(() => spy.mockRestore())

  return async function countRedrawnRows(event: () => Promise<unknown>): Promise<number> {
    redrawnKeys.clear()
    await event()
    return redrawnKeys.size
  }
}
