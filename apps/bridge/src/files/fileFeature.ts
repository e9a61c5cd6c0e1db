import type { fileCalls } from '@farperch/protocol'

import type { Feature } from '../feature'
import type { Roots } from '../system/roots'
import { decodeText } from './decodeText'
import { describeImage } from './describeImage'
import { inspectFile, readSmallFile } from './readSmallFile'

export function createFileFeature({ roots }: { roots: Roots }): Feature<typeof fileCalls> {
  const read = async (path: string) => readSmallFile(await roots.resolve(path))

  return {
    handlers: {
      'fs.read': async ({ path }) => ({ text: decodeText(await read(path)) }),
      'fs.image': async ({ path }) => describeImage(await read(path)),
      async 'fs.size'({ path }) {
        const { size } = await inspectFile(await roots.resolve(path))
        return { size }
      },
    },
  }
}
