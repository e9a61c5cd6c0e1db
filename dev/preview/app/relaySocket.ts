import type { OpenSocket } from '@farperch/mobile/src/device/sockets'

/** A browser has no TCP sockets, so the preview's server relays the connection. */
export const openRelaySocket: OpenSocket = ({ port, onOpen }) => {
  const socket = new WebSocket(`ws://${location.host}/relay?port=${port}`)
  socket.binaryType = 'arraybuffer'

  return {
    listen({ onData, onClose }) {
      // The relay sends one text message, when its own socket has opened.
      socket.onmessage = ({ data }: MessageEvent<ArrayBuffer | string>) =>
        typeof data === 'string' ? onOpen() : onData(new Uint8Array(data))
      socket.onclose = onClose
    },
    write(bytes) {
      if (socket.readyState === WebSocket.OPEN) socket.send(bytes.slice())
      return Promise.resolve()
    },
    close() {
      // Chromium warns of a socket that is closed while it connects.
      if (socket.readyState === WebSocket.CONNECTING) socket.onopen = () => socket.close()
      else socket.close()
    },
  }
}
