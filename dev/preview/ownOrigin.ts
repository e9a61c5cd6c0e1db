import type { IncomingMessage } from 'node:http'

/** Any web page can send a request to loopback, so only the preview's own are obeyed. */
export function isFromPreview({ headers, socket }: IncomingMessage): boolean {
  return ['localhost', '127.0.0.1'].some(
    (host) => headers.origin === `http://${host}:${socket.localPort}`,
  )
}
