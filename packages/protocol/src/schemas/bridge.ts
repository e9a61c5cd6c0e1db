import { emptySchema } from './common'

export const connectionCalls = {
  ping: { params: emptySchema, result: emptySchema },
}

export const pairingCalls = {
  // The calling phone gives up its keys.
  'bridge.unpair': { params: emptySchema, result: emptySchema },
}
