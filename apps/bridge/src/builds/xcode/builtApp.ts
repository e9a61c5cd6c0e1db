import { join } from 'node:path'

import { FarperchError } from '@farperch/protocol'
import * as v from 'valibot'

import { ADVICE } from './advice'
import { parseToolJson } from './toolJson'

const appTargetSchema = v.object({
  target: v.optional(v.string()),
  buildSettings: v.object({
    WRAPPER_EXTENSION: v.literal('app'),
    TARGET_BUILD_DIR: v.string(),
    FULL_PRODUCT_NAME: v.string(),
    PRODUCT_BUNDLE_IDENTIFIER: v.string(),
  }),
})

/** Finds the app among a scheme's targets. Of several, it takes the one with the scheme's name. */
export function parseBuiltApp(buildSettings: string, scheme: string) {
  const targets = parseToolJson(v.array(v.unknown()), buildSettings)
  const apps = targets.filter((target) => v.is(appTargetSchema, target))
  const app = apps.find(({ target }) => target === scheme) ?? apps[0]
  if (!app) throw new FarperchError('unavailable', ADVICE.nothingToRun)

  const { TARGET_BUILD_DIR, FULL_PRODUCT_NAME, PRODUCT_BUNDLE_IDENTIFIER } = app.buildSettings
  return { path: join(TARGET_BUILD_DIR, FULL_PRODUCT_NAME), bundleId: PRODUCT_BUNDLE_IDENTIFIER }
}
