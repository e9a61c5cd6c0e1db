import { existsSync } from 'node:fs'
import { copyFile, mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises'

import sharp, { type Sharp } from 'sharp'

const toPath = (uri: string) => uri.replace('file://', '')

/** Fakes react-native-fs on the real disk. A test sets `DocumentDirectoryPath`. */
export const fakeFs = {
  DocumentDirectoryPath: '',
  exists: (uri: string) => Promise.resolve(existsSync(toPath(uri))),
  mkdir: (path: string) => mkdir(path, { recursive: true }),
  copyFile,
  stat,
  writeFile,
  unlink: (uri: string) => rm(toPath(uri), { recursive: true }),
  async read(uri: string, length: number, position: number, encoding: BufferEncoding) {
    return (await readFile(toPath(uri))).toString(encoding, position, position + length)
  },
}

async function toBitmap(source: Sharp): Promise<object> {
  const { data, info } = await source.raw().toBuffer({ resolveWithObject: true })
  const pixels = () => sharp(data, { raw: info })

  return {
    width: info.width,
    height: info.height,
    resizeAsync: (width: number, height: number) =>
      toBitmap(pixels().resize(width, height, { fit: 'fill' })),
    rotateAsync: (degrees: number) => toBitmap(pixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => toBitmap(pixels().flop()),
    saveToFileAsync: (path: string, format: 'jpg' | 'png') =>
      pixels()
        .toFormat(format === 'jpg' ? 'jpeg' : format)
        .toFile(path),
    dispose: () => data.fill(0),
  }
}

/** Fakes nitro-image as it behaves on Android, where EXIF orientation is ignored. */
export const fakeImages = { loadFromFileAsync: (uri: string) => toBitmap(sharp(toPath(uri))) }
