import { readdir } from 'node:fs/promises'
import { join } from 'node:path'

const USUAL_NAMES = ['Developer', 'Projects', 'Code', 'src', 'dev', 'repos', 'Documents', 'Desktop']

export async function findUsualRoots(homeFolder: string): Promise<string[]> {
  const names = await readdir(homeFolder)
  return USUAL_NAMES.filter((name) => names.includes(name)).map((name) => join(homeFolder, name))
}
