import type { IncomingMessage } from 'node:http'

/** Allows any port, because a tunnel or a container may forward the preview from another. */
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/

/**
 * Any web page can send a request to loopback. One from another site carries that site's `Origin`,
 * or its `Host` after DNS rebinding. The preview's own page may send no `Origin` at all.
 */
export function isFromPreview({ headers }: Pick<IncomingMessage, 'headers'>): boolean {
  const { host = '', origin } = headers
  return LOOPBACK_HOST.test(host) && (origin === undefined || origin === `http://${host}`)
}
