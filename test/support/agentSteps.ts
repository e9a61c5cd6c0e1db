import { join } from 'node:path'

import { makeTempFolder, writeFiles } from './tempFolder'

/** Steps for the test agent's `script`. */
export const ASK_TO_RUN = {
  request: {
    method: 'session/request_permission',
    params: {
      toolCall: { toolCallId: 'tool', rawInput: { command: 'make' } },
      options: [
        { optionId: 'yes', name: 'Yes', kind: 'allow_once' },
        { optionId: 'no', name: 'No', kind: 'reject_once' },
      ],
    },
  },
}

/** Creates a step that blocks the agent until the test calls `open`. */
export function createGate() {
  const folder = makeTempFolder()
  return {
    step: { waitForFile: join(folder, 'open') },
    open: () => writeFiles(folder, { open: '' }),
  }
}
