import type { DemoMacSummary } from './pages'

export const listDemoMacs = () => askDemo<DemoMacSummary[]>('macs')

/** Calls one of the demo's controls, such as `macs` or `0/show-code`. */
export async function askDemo<Answer = unknown>(control: string): Promise<Answer> {
  const response = await fetch(`/demo/${control}`, { method: 'POST' })
  if (!response.ok) throw new Error(`The demo refused ${control}`)

  return (await response.json()) as Answer
}
