import {
  FarperchError,
  GRANT_PERMISSIONS_SENTENCE,
  SCREEN_PERMISSION_NAMES,
  SCREEN_PERMISSIONS,
  type ScreenPermission,
  toFarperchError,
} from '@farperch/protocol'

import type { Desktop } from './desktop'

/** macOS reports no error without these: it ignores input, and captures only the wallpaper. */
export function requirePermissions(
  missing: ScreenPermission[],
  needed: readonly ScreenPermission[],
): void {
  if (missing.some((permission) => needed.includes(permission))) {
    throw new FarperchError('permission_missing', GRANT_PERMISSIONS_SENTENCE)
  }
}

function describe(permission: ScreenPermission, missing: ScreenPermission[]): string {
  const name = SCREEN_PERMISSION_NAMES[permission]
  if (!missing.includes(permission)) return `  ✓ ${name} is allowed.`

  return `  ✗ The Screen tab needs ${name}. Allow this terminal in System Settings › Privacy & Security › ${name}, then restart the bridge.`
}

export async function reportPermissions(desktop: Desktop, mayPrompt: boolean): Promise<string[]> {
  if (!desktop.needsPermissions) return []

  const session = desktop.open()
  try {
    const missing = await session.findMissingPermissions()
    if (mayPrompt && missing.length > 0) await session.requestPermissions()
    return SCREEN_PERMISSIONS.map((permission) => describe(permission, missing))
  } catch (error) {
    return [`  ✗ ${toFarperchError(error).message}`]
  } finally {
    await session.close()
  }
}
