import type { Program } from '@farperch/bridge/src/system/processes'

export function createDemoXcode(_homeFolder: string): Record<string, Program> {
  return {}
}
