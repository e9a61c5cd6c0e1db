import { emptySchema } from './common'

export const connectionCalls = {
  ping: { params: emptySchema, result: emptySchema },
}

export const pairingCalls = {
  // Revokes the calling phone's keys and deletes its chats.
  'bridge.unpair': { params: emptySchema, result: emptySchema },
}
