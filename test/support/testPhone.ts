import { nodeByteTools } from '@farperch/bridge/src/server/byteTools'
import { migrate } from '@farperch/mobile/src/db/migrate'
import type { Device, QrCameraProps } from '@farperch/mobile/src/device/device'
import type { Haptic } from '@farperch/mobile/src/device/haptics'
import type { OpenSocket } from '@farperch/mobile/src/device/sockets'
import { useEffect } from 'react'
import initSqlJs from 'sql.js'
import { createStore, useStore } from 'zustand'

import { NORMAL_CONDITIONS } from '../../dev/phone/conditions'
import { overWifi } from '../../dev/phone/overWifi'
import { adaptSqlJs } from '../../dev/phone/sqlJsDatabase'
import { createStandInDeviceParts } from '../../dev/phone/standInDevice'
import { createStandInLinks } from '../../dev/phone/standInLinks'

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>

async function createEmptyDatabase(): Promise<Uint8Array> {
  const sqlite = new (await initSqlJs()).Database()
  await migrate(adaptSqlJs(sqlite))
  return sqlite.export()
}

/** The migrations take longer than most tests, so each test file runs them once. */
let emptyDatabase: Promise<Uint8Array> | undefined

/** Creates a Device whose storage persists across app launches. */
export async function createTestPhone(openSocket: OpenSocket, databaseFile?: Uint8Array) {
  const conditions = createStore(() => NORMAL_CONDITIONS)
  const context = { conditions, storage: new Map<string, string>() }
  const file = databaseFile ?? (await (emptyDatabase ??= createEmptyDatabase()))
  const sqlite = new (await initSqlJs()).Database(file)
  /** The app's side effects on the device, for tests to check. */
  const effects = {
    haptics: [] as Haptic[],
    shared: [] as string[],
    openedUrls: [] as string[],
    clipboard: '',
    keepAwakeCount: 0,
  }
  const camera: Partial<Pick<QrCameraProps, 'onScan'>> = {}

  function QrCamera({ onScan, onProblem }: QrCameraProps) {
    const { isCameraDenied } = useStore(conditions)
    useEffect(() => onProblem(isCameraDenied ? 'denied' : undefined), [isCameraDenied, onProblem])
    useEffect(() => void Object.assign(camera, { onScan }), [onScan])
    return null
  }

  const device = {
    ...createStandInDeviceParts(context),
    phoneName: 'Test phone',
    byteTools: nodeByteTools,
    openSocket: overWifi(openSocket, conditions),
    openDatabase: () => Promise.resolve(adaptSqlJs(sqlite)),
    playHaptic: (haptic) => effects.haptics.push(haptic),
    keepAwake() {
      effects.keepAwakeCount += 1
      return () => void (effects.keepAwakeCount -= 1)
    },
    clipboard: {
      read: () => Promise.resolve(effects.clipboard),
      write: (text) => (effects.clipboard = text),
    },
    share: (text) => Promise.resolve(void effects.shared.push(text)),
    links: createStandInLinks(context, (url) => effects.openedUrls.push(url)),
    QrCamera,
    Blur: () => null,
  } satisfies Device

  return {
    conditions,
    storage: context.storage,
    device,
    sqlite,
    effects,
    showToCamera: (text: string) => camera.onScan?.(text),
  }
}
