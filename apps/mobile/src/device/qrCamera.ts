export type CameraProblem = 'denied' | 'unavailable'

/** The camera fills its parent, and asks for permission when it mounts. */
export interface QrCameraProps {
  /** Called again and again while a code is in view. */
  onScan: (text: string) => void
  /** Called with nothing once the problem has passed. */
  onProblem: (problem: CameraProblem | undefined) => void
}
