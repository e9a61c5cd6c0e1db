import { pathToFileURL } from 'node:url'

import type { Program } from './processes'

/** A TypeScript file, as a program that the bridge can start from any folder. */
export function scriptProgram(path: string, ...args: string[]): Program {
  const loader = pathToFileURL(require.resolve('tsx')).href
  return { command: process.execPath, args: ['--import', loader, path, ...args] }
}
