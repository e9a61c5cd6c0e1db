import { connect } from 'node:net'

import { toByteStream } from '@farperch/bridge/src/server/socketStream'
import type { OpenSocket } from '@farperch/mobile/src/device/sockets'

export const openNodeSocket: OpenSocket = ({ host, port, onOpen }) =>
  toByteStream(connect({ host, port }, onOpen))
