import type { NewLine } from '@farperch/bridge/src/builds/lineBatcher'
import type { TestCounts } from '@farperch/protocol'

/** Collects what a log reader finds. */
export function createTestRunLog() {
  const lines: NewLine[] = []
  const tests = { passed: 0, failed: 0 }

  function addTests({ passed = 0, failed = 0 }: Partial<TestCounts>): void {
    tests.passed += passed
    tests.failed += failed
  }

  return {
    lines,
    tests,
    errors: () => lines.filter(({ level }) => level === 'error'),
    addLine: (line: NewLine) => void lines.push(line),
    addTests,
  }
}
