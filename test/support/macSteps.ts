import { screen } from '@testing-library/react-native'

import { recordFor } from '../../dev/phone/standInServiceBrowser'
import type { FakeBridge } from '../fakeBridge/fakeBridge'
import { happen, type renderUnpairedApp } from './renderApp'

type RenderedApp = Awaited<ReturnType<typeof renderUnpairedApp>>

/** Makes the bridge reachable at that host, and advertises it there. */
export function advertise(
  { phone }: RenderedApp,
  bridge: FakeBridge,
  host = '198.51.100.20',
  recordChanges = {},
): Promise<void> {
  const address = { host, port: 7420 }
  const record = { ...recordFor(bridge, address), ...recordChanges }

  bridge.addresses.push(address)
  return happen(() => phone.device.serviceBrowser.advertise(record))
}

export async function scanAndConfirm(
  { phone, tap }: RenderedApp,
  bridge: FakeBridge,
): Promise<void> {
  await happen(() => phone.showToCamera(bridge.invite()))
  await tap('Codes match')
}

export async function enter(
  { user, tap }: RenderedApp,
  label: string,
  text: string,
  button: string,
): Promise<void> {
  await user.paste(screen.getByLabelText(label), text)
  await tap(button)
}
