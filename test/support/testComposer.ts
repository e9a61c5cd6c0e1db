import { randomBytes } from 'node:crypto'

import type { PickedPhoto } from '@farperch/mobile/src/device/photos'
import type { OpenMac } from '@farperch/mobile/src/services/openMac'

import { toPickedPhoto } from '../../dev/phone/standInPhotos'
import { startPairedApp } from './testApp'
import type { TestPhone } from './testPhone'
import { until } from './until'

export const makePhoto = (name: string, content = randomBytes(100)) =>
  toPickedPhoto({ name, base64: content.toString('base64') })

/** What a user does in the current session's composer, with no screens. */
export function driveComposer(mac: OpenMac, phone: TestPhone) {
  const session = () => mac.sessions.store.getState().current

  function attach(...photos: PickedPhoto[]): Promise<string[]> {
    phone.device.photos.pick = () => Promise.resolve(photos)
    return mac.composer.draftImages.attach(session().id, 'library')
  }

  async function send(): Promise<void> {
    await mac.composer.drafts.submit(session().id, (prompt) =>
      mac.chat.turns.send(session(), prompt),
    )
    await until(() => session().titleSource !== 'none')
  }

  return {
    session,
    draft: () => mac.composer.drafts.read(session().id),
    type: (text: string) => mac.composer.drafts.change(session().id, { text }),
    attach,
    send,
    listFiles: () => [...phone.storage.keys()].filter((name) => name.startsWith('files/')),
  }
}

/** Starts an app that is paired with the fake bridge and has loaded its projects. */
export async function startComposer() {
  const started = await startPairedApp()
  await until(() => started.mac.projects.store.getState().projects.length > 0)
  return { ...started, ...driveComposer(started.mac, started.phone) }
}
