export type BuildAction = 'build' | 'run'
export type BuildStatus = 'queued' | 'running' | 'succeeded' | 'failed' | 'stopped'

export const buildCalls = {}

export const buildEvents = {}
