import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readFile, rename, writeFile } from 'node:fs/promises'
import { dirname } from 'node:path'

import {
  type ChunkBody,
  FarperchError,
  type FileImage,
  imageFormatSchema,
  type Params,
} from '@farperch/protocol'
import * as v from 'valibot'

import { describeImage } from '../files/describeImage'
import { readSmallFile } from '../files/readSmallFile'
import { toWriteError, makeOwnerOnlyFolder, OWNER_ONLY_FILE } from '../storage/ownerOnly'
import type { Roots } from '../system/roots'
import type { ImageSource } from './acp/images'
import type { SessionFolders } from './sessionFolders'

const MAX_EDGE_PX = 2048
const MAX_MEGAPIXELS = 100
const MAX_SOURCE_BYTES = 32 * 1024 * 1024

interface Dependencies {
  roots: Roots
  sessionFolders: Pick<SessionFolders, 'imagePath'>
}

export type ReplyImages = ReturnType<typeof createReplyImages>

const hashOf = (text: string) => createHash('sha256').update(text).digest('hex')

function refuseImage(): never {
  throw new FarperchError(
    'not_text',
    `This isn’t a PNG, JPEG, GIF or WebP image of up to ${MAX_MEGAPIXELS} megapixels.`,
  )
}

async function scaleToJpeg(bytes: Buffer): Promise<Buffer> {
  // Imported lazily, because sharp's native library would slow the bridge's start.
  const { default: sharp } = await import('sharp')
  const image = sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS * 1_000_000 })
  const { format } = await image.metadata()
  if (!v.is(imageFormatSchema, format)) refuseImage()

  return image
    .autoOrient()
    .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
}

/** Saves a scaled copy of each image in a reply, since its file may change or be deleted. */
export function createReplyImages({ roots, sessionFolders }: Dependencies) {
  const saving = new Map<string, Promise<void>>()

  /** Ids are hashed, because a phone chooses some of them and they are unsafe as file names. */
  const pathOf = (sessionId: string, imageId: string) =>
    sessionFolders.imagePath(sessionId, hashOf(imageId))

  async function readSource(source: ImageSource): Promise<Buffer> {
    if ('base64' in source) return Buffer.from(source.base64, 'base64')

    return readSmallFile(await roots.resolve(source.path), MAX_SOURCE_BYTES)
  }

  async function write(path: string, source: ImageSource): Promise<void> {
    // Created before any await, so that a session deleted meanwhile does not get its folder back.
    makeOwnerOnlyFolder(dirname(path))
    const jpeg = await scaleToJpeg(await readSource(source)).catch(refuseImage)

    try {
      await writeFile(`${path}.new`, jpeg, { mode: OWNER_ONLY_FILE })
      await rename(`${path}.new`, path)
    } catch (error) {
      throw toWriteError(path, error)
    }
  }

  function save(path: string, source: ImageSource): void {
    if (saving.has(path) || existsSync(path)) return

    const saved = write(path, source)
    const forget = () => saving.delete(path)
    saving.set(path, saved)
    // A phone learns of a failure when it asks for the image.
    saved.then(forget, forget)
  }

  /** Returns the image's chunk at once, so that the reply never waits for the scaling. */
  function keep(sessionId: string, source: ImageSource): ChunkBody<'image'> {
    // Hashing the bytes avoids a second copy when a history is replayed.
    const imageId = 'base64' in source ? hashOf(source.base64) : randomUUID()
    save(pathOf(sessionId, imageId), source)
    return { kind: 'image', imageId, ...('path' in source && source) }
  }

  async function read({
    sessionId,
    imageId,
    path: sourcePath,
  }: Params<'agent.image'>): Promise<FileImage> {
    const path = pathOf(sessionId, imageId)
    if (sourcePath) save(path, { path: sourcePath })
    await saving.get(path)

    const jpeg = await readFile(path).catch(() => {
      throw new FarperchError(
        'not_found',
        'The Mac couldn’t read this image, or no longer keeps it.',
      )
    })
    return describeImage(jpeg)
  }

  return { keep, read }
}
