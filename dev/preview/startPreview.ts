import { once } from 'node:events'
import { get, type IncomingMessage, type ServerResponse } from 'node:http'
import { join } from 'node:path'

import getPort, { portNumbers } from 'get-port'
import { loadConfig, type ReportableEvent, runServer } from 'metro'

import type { DemoMacs } from '../mac/demoMacs'
import { createPageServer } from './pages'
import { createRelay } from './relay'

/** Avoids 8081, where Metro serves the app to a simulator. */
const FIRST_PORT = 8090

export async function startPreview(macs: DemoMacs, onProgress: (fraction: number) => void) {
  let progress = 0

  function update(event: ReportableEvent): void {
    if (event.type === 'bundling_error') console.error(event.error.message)
    if (event.type !== 'bundle_transform_progressed' || progress === 1) return

    // The total grows as Metro finds more files, so an early fraction means little.
    progress = Math.max(progress, event.transformedFileCount / (event.totalFileCount + 100))
    onProgress(progress)
  }

  const servePage = createPageServer(macs, () => progress)

  async function serve(): Promise<number> {
    const port = await getPort({
      host: '127.0.0.1',
      port: portNumbers(FIRST_PORT, FIRST_PORT + 99),
    })
    const config = await loadConfig({ config: join(__dirname, 'metro.config.js'), port })
    try {
      await runServer(
        { ...config, reporter: { update } },
        {
          host: '127.0.0.1',
          websocketEndpoints: { '/relay': createRelay() },
          unstable_extraMiddleware: [
            (request: IncomingMessage, response: ServerResponse, next: () => void) => {
              if (!servePage(request, response)) next()
            },
          ],
        },
      )
      return port
    } catch (error) {
      // Another program can take the port while Metro starts.
      if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return serve()
      throw error
    }
  }

  const port = await serve()

  async function build(): Promise<void> {
    const bundleUrl = `http://127.0.0.1:${port}/dev/preview/app/main.bundle?platform=web`
    // `fetch` gives up after five minutes, and a first build on a busy machine can take longer.
    const request = get(bundleUrl, (response) => response.resume())
    await once(request, 'close')
    progress = 1
  }

  return { address: `http://127.0.0.1:${port}`, build }
}
