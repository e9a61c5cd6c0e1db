import { readdirSync, readFileSync } from 'node:fs'
import { resolve } from 'node:path'

import plist from '@expo/plist'
import { XMLParser } from 'fast-xml-parser'

export const REPOSITORY = resolve(__dirname, '../..')
export const APP = resolve(REPOSITORY, 'apps/mobile')

export const MANIFEST = 'android/app/src/main/AndroidManifest.xml'

interface Manifest {
  'uses-permission'?: { name: string; node?: string }[]
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => tag === 'uses-permission',
})

/** Here and below, a relative path starts at apps/mobile. */
export const readText = (path: string) => readFileSync(resolve(APP, path), 'utf8')

export const readPlist = (path: string): unknown => plist.parse(readText(path))

export function readManifest(path: string): Manifest {
  return (xmlParser.parse(readText(path)) as { manifest: Manifest }).manifest
}

export function findFiles(folder: string, pattern: RegExp): string[] {
  return readdirSync(resolve(APP, folder), { recursive: true, encoding: 'utf8' })
    .filter((path) => pattern.test(path))
    .map((path) => `${folder}/${path}`)
}
