import { areaOf, type ScreenFrame, stackPatches } from '@farperch/protocol'

import {
  type KeyedPatch,
  type MirrorStore,
  NO_FRAME_ID,
  type Picture,
} from '../../stores/mirrorStore'

export type PictureStack = ReturnType<typeof createPictureStack>

const showsWholeSource = ({ region }: Picture) => areaOf(region) === 1

/** Keeps the newest picture and, under a zoomed one, the last whole one to show during a pan. */
function dropHidden(pictures: Picture[]): Picture[] {
  const newest = pictures.at(-1)
  if (!newest) return []

  const overview = showsWholeSource(newest) ? [] : pictures.filter(showsWholeSource).slice(-1)
  const patches = newest.patches.reduce<KeyedPatch[]>(
    (stack, patch) => stackPatches(stack, [patch]),
    [],
  )
  return [...overview, { ...newest, patches }]
}

/**
 * Turns frames into layers of images. An Image whose source changes can go blank while it decodes,
 * so each JPEG gets a new one, and what it hides is dropped only when the next frame comes.
 */
export function createPictureStack(mirrorStore: MirrorStore) {
  let decoding: { frameId: number; keys: Set<string> } | undefined
  let onDrawn: (() => void) | undefined

  function add(frame: ScreenFrame): void {
    const pictures = dropHidden(mirrorStore.getState().pictures)

    if ('patches' in frame) {
      const patches = frame.patches.map((patch, index) => ({
        ...patch,
        key: `${frame.id}.${index}`,
      }))
      const base = pictures.pop()
      if (!base) return finish(NO_FRAME_ID)

      pictures.push({ ...base, patches: [...base.patches, ...patches] })
      decoding = { frameId: frame.id, keys: new Set(patches.map(({ key }) => key)) }
    } else {
      // Frame ids start again with each watch, and a reused key would reuse an Image.
      const key = String(Number(pictures.at(-1)?.key ?? 0) + 1)
      pictures.push({ ...frame, key, patches: [] })
      decoding = { frameId: frame.id, keys: new Set([key]) }
    }
    mirrorStore.setState({ pictures })
  }

  function finish(drawnFrameId: number): void {
    decoding = undefined
    mirrorStore.setState({ drawnFrameId })
    onDrawn?.()
  }

  function markDrawn(key: string): void {
    if (decoding?.keys.delete(key) && decoding.keys.size === 0) finish(decoding.frameId)
  }

  /** Resolves once the newest frame is on the screen, or has been given up on. */
  function whenDrawn(): Promise<void> {
    return decoding ? new Promise((resolve) => (onDrawn = resolve)) : Promise.resolve()
  }

  return { add, markDrawn, whenDrawn, giveUpFrame: () => finish(NO_FRAME_ID) }
}
