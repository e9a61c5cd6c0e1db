import { createReadStream, readdirSync } from 'node:fs'
import type { IncomingMessage, ServerResponse } from 'node:http'
import { dirname, extname, join } from 'node:path'

import type { DemoMac } from '../mac/demoMac'
import type { DemoMacs } from '../mac/demoMacs'
import { isFromPreview } from './ownOrigin'

const FONTS_FOLDER = join(__dirname, '../../apps/mobile/assets/fonts')
const SHEET_LIBRARY = dirname(require.resolve('@lodev09/react-native-true-sheet'))

const FILES = new Map([
  ['/', join(__dirname, 'panel/index.html')],
  ['/app', join(__dirname, 'app/index.html')],
  ['/static/sheet.css', join(SHEET_LIBRARY, 'web/vaul/style.css')],
  ['/static/sql-wasm.js', require.resolve('sql.js/dist/sql-wasm.js')],
  ['/static/sql-wasm.wasm', require.resolve('sql.js/dist/sql-wasm.wasm')],
  ...readdirSync(FONTS_FOLDER).map(
    (name) => [`/static/${name}`, join(FONTS_FOLDER, name)] as const,
  ),
])

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
}

export type DemoMacSummary = ReturnType<typeof summarise>

function summarise({ bridge: { bridgeId, name, port, phones } }: DemoMac) {
  return { bridgeId, name, port, hasPhone: phones().length > 0 }
}

function findControl(
  name: string,
  macs: DemoMacs,
  readProgress: () => number,
): (() => unknown) | undefined {
  const [first, macControl = ''] = name.split('/')
  if (first === 'progress') return readProgress
  if (first === 'start-over') return macs.startOver
  if (first === 'macs') return () => macs.list().map(summarise)

  return macs.list()[Number(first)]?.controls[macControl]
}

/**
 * Serves the two pages, their files and the demo's controls. Returns false for Metro's requests.
 */
export function createPageServer(macs: DemoMacs, readProgress: () => number) {
  async function runControl(
    name: string,
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const control = findControl(name, macs, readProgress)
    // Another site's image or link sends no Origin either, but it cannot POST.
    if (!control || request.method !== 'POST') return void response.writeHead(404).end()

    try {
      response.end(JSON.stringify((await control()) ?? null))
    } catch (error) {
      console.error(error)
      response.writeHead(500).end(String(error))
    }
  }

  return (request: IncomingMessage, response: ServerResponse): boolean => {
    if (!isFromPreview(request)) {
      response
        .writeHead(403)
        .end('The preview answers only its own page, at localhost or 127.0.0.1.')
      return true
    }

    const { pathname } = new URL(request.url ?? '', 'http://localhost')
    const file = FILES.get(pathname)
    if (file) {
      response.writeHead(200, {
        'content-type': CONTENT_TYPES[extname(file)] ?? 'application/octet-stream',
      })
      createReadStream(file).pipe(response)
      return true
    }

    const [, controlName] = pathname.split('/demo/')
    if (controlName) void runControl(controlName, request, response)
    return Boolean(controlName)
  }
}
