import type { previewDevice } from './previewDevice'

export function advertiseDemoMacs(_device: typeof previewDevice): void {
  return
}
