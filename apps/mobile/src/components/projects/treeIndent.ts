import { space } from '../../theme'

const FULL_STEP_LEVELS = 4
const MAX_INDENT = 120

/** Deep levels step in by less, so that their names keep room on a narrow phone. */
export function treeIndent(depth: number): number {
  const fullSteps = Math.min(depth, FULL_STEP_LEVELS)
  return Math.min(space.sm + fullSteps * space.lg + (depth - fullSteps) * space.sm, MAX_INDENT)
}
