import type * as v from 'valibot'

import { agentCalls, agentEvents } from './schemas/agents'
import { connectionCalls, pairingCalls } from './schemas/bridge'
import { buildCalls, buildEvents } from './schemas/builds'
import { changeCalls } from './schemas/changes'
import { deskChatCalls } from './schemas/deskChats'
import { discoveryCalls } from './schemas/discovery'
import { fileCalls } from './schemas/files'
import { gitCalls } from './schemas/git'
import { mirrorCalls, mirrorEvents } from './schemas/mirror'
import { projectCalls } from './schemas/projects'
import { turnCalls, turnEvents } from './schemas/turns'

const calls = {
  ...connectionCalls,
  ...pairingCalls,
  ...discoveryCalls,
  ...agentCalls,
  ...turnCalls,
  ...deskChatCalls,
  ...projectCalls,
  ...fileCalls,
  ...changeCalls,
  ...gitCalls,
  ...buildCalls,
  ...mirrorCalls,
}

const events = { ...agentEvents, ...turnEvents, ...buildEvents, ...mirrorEvents }

export type CallName = keyof typeof calls
export type Params<Name extends CallName> = v.InferOutput<(typeof calls)[Name]['params']>
export type Result<Name extends CallName> = v.InferOutput<(typeof calls)[Name]['result']>

export type EventName = keyof typeof events
export type EventData<Name extends EventName> = v.InferOutput<(typeof events)[Name]>

type SchemaOf<Output> = v.GenericSchema<unknown, Output>

export const callSchemas: {
  [Name in CallName]: { params: SchemaOf<Params<Name>>; result: SchemaOf<Result<Name>> }
} = calls

export const eventSchemas: { [Name in EventName]: SchemaOf<EventData<Name>> } = events

export function isCallName(name: string): name is CallName {
  return Object.hasOwn(calls, name)
}
