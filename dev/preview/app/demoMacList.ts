import { askDemo } from '../askDemo'
import type { DemoMacSummary } from '../pages'

export const listDemoMacs = () => askDemo<DemoMacSummary[]>('macs')
