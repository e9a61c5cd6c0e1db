// A worker process. The bridge imports only its types.
import { SCREEN_PERMISSIONS, type ScreenPermission } from '@farperch/protocol'
import robot from 'robotjs'

import type { Layout } from '../desktop'
import { createInputInjector } from '../inputInjector'
import { answerRequests } from './answerRequests'

/** `isGranted` answers null where the system has no such permission. */
const PERMISSIONS = {
  screenRecording: {
    isGranted: robot.getScreenCapturePermission,
    request: robot.requestScreenCapturePermission,
  },
  accessibility: {
    isGranted: robot.getAccessibilityPermission,
    request: robot.requestAccessibilityPermission,
  },
}

function findMissingPermissions(): ScreenPermission[] {
  return SCREEN_PERMISSIONS.filter((name) => PERMISSIONS[name].isGranted() === false)
}

function requestPermissions(): void {
  for (const name of findMissingPermissions()) PERMISSIONS[name].request()
}

function readMainDisplay(): Layout {
  const bounds = { x: 0, y: 0, ...robot.getScreenSize() }
  return { displays: [{ id: 0, name: 'Display', isMain: true, bounds }], windows: [] }
}

const methods = {
  perform: createInputInjector(robot, process.platform).perform,
  findCursor: () => robot.getMousePos(),
  findMissingPermissions,
  requestPermissions,
  readMainDisplay,
}
export type InputMethods = typeof methods

robot.setMouseDelay(0)
robot.setKeyboardDelay(0)
void answerRequests(methods)
