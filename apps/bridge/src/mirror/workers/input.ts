// A worker process. The bridge imports only its types.
import { SCREEN_PERMISSIONS, type ScreenPermission } from '@farperch/protocol'
import robot from 'robotjs'

import { createHands } from '../inputInjector'
import { answerRequests } from './answerRequests'

/** Each answers null where the system has no such permission. */
const IS_GRANTED: Record<ScreenPermission, () => boolean | null> = {
  screenRecording: robot.getScreenCapturePermission,
  accessibility: robot.getAccessibilityPermission,
}

const methods = {
  ...createHands(robot, process.platform),
  findMissingPermissions: () => SCREEN_PERMISSIONS.filter((name) => IS_GRANTED[name]() === false),
}
export type InputMethods = typeof methods

robot.setMouseDelay(0)
robot.setKeyboardDelay(0)
void answerRequests(methods)
