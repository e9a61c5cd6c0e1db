import { connect } from 'node:net'

import { portSchema } from '@farperch/protocol'
import * as v from 'valibot'
import { WebSocketServer } from 'ws'

import { isFromPreview } from './ownOrigin'

/** Relays the preview's WebSocket to a bridge. It connects only to loopback. */
export function createRelay(): WebSocketServer {
  const relay = new WebSocketServer({
    noServer: true,
    verifyClient: ({ req }, decide) => decide(isFromPreview(req)),
  })

  return relay.on('connection', (page, request) => {
    const port = Number(new URL(request.url ?? '', 'ws://localhost').searchParams.get('port'))
    if (!v.is(portSchema, port)) return page.close()

    const bridge = connect({ host: '127.0.0.1', port, noDelay: true })
    bridge.on('connect', () => page.send('open')).on('data', (bytes) => page.send(bytes))
    bridge.on('error', () => page.close()).on('close', () => page.close())
    page.on('message', (bytes: Buffer) => bridge.write(bytes))
    page.on('error', () => bridge.destroy()).on('close', () => bridge.destroy())
  })
}
