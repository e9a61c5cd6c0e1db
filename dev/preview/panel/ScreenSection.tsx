import {
  SCREEN_PERMISSION_NAMES,
  SCREEN_PERMISSIONS,
  type ScreenPermission,
} from '@farperch/protocol'
import { useEffect, useState } from 'react'

import { askDemo } from '../askDemo'
import { dragScript, pinchScript, tapScript, type TouchScript } from '../touchScripts'
import { findTrackpad, playTouches } from './playTouches'

const GESTURES: Record<string, TouchScript> = {
  'Scroll down': dragScript(2, 0, -60),
  'Scroll up': dragScript(2, 0, 60),
  'Two-finger tap': tapScript(2),
  'Pinch open': pinchScript(60, 180),
  'Pinch closed': pinchScript(200, 60),
  'Three fingers left': dragScript(3, -120, 0),
  'Three fingers right': dragScript(3, 120, 0),
  'Three fingers up': dragScript(3, 0, -120),
  'Three fingers down': dragScript(3, 0, 120),
}

const readDenied = () => askDemo<ScreenPermission[]>('0/denied-permissions')

export function ScreenSection() {
  const [denied, setDenied] = useState<ScreenPermission[]>([])
  const [lacksTrackpad, setLacksTrackpad] = useState(false)

  useEffect(() => void readDenied().then(setDenied), [])

  async function setPermission(permission: ScreenPermission, isDenied: boolean): Promise<void> {
    await askDemo(`0/${isDenied ? 'deny' : 'grant'}-${permission}`)
    setDenied(await readDenied())
  }

  function play(script: TouchScript): void {
    const trackpad = findTrackpad()
    setLacksTrackpad(!trackpad)
    if (trackpad) void playTouches(trackpad, script)
  }

  return (
    <section>
      <h2>The Mac’s screen</h2>
      {SCREEN_PERMISSIONS.map((permission) => (
        <label key={permission}>
          <input
            type="checkbox"
            checked={denied.includes(permission)}
            onChange={({ target }) => void setPermission(permission, target.checked)}
          />{' '}
          Deny {SCREEN_PERMISSION_NAMES[permission]}
        </label>
      ))}
      <p>The permissions are read each time the Screen tab opens.</p>
      {Object.entries(GESTURES).map(([name, script]) => (
        <button key={name} onClick={() => play(script)}>
          {name}
        </button>
      ))}
      {lacksTrackpad && <p>Open the Screen tab first, with both permissions granted.</p>}
    </section>
  )
}
