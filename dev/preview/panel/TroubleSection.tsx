import { clear as clearDatabase } from 'idb-keyval'
import { useStore } from 'zustand'

import { askDemo } from '../askDemo'
import { conditions } from '../sharedConditions'

const SWITCHES = [
  ['isWifiOff', 'Drop the Wi-Fi'],
  ['isCodeOld', 'Age the QR code'],
  ['isCameraDenied', 'Deny the camera'],
  ['isLocalNetworkDenied', 'Deny the local network'],
  ['isMicrophoneDenied', 'Deny the microphone'],
  ['isPhotoLibraryDenied', 'Deny the photo library'],
  ['isInBackground', 'Send the app to the background'],
] as const

async function startOver(): Promise<void> {
  document.querySelector('iframe')?.remove()
  await askDemo('start-over')
  await clearDatabase()
  localStorage.clear()
  location.reload()
}

export function TroubleSection() {
  const current = useStore(conditions)

  return (
    <section>
      <h2>Make trouble</h2>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={current[name]}
            onChange={({ target }) => conditions.setState({ [name]: target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <button onClick={() => void askDemo('0/reset-key')}>Reset the key on the Mac</button>
      <button onClick={() => void startOver()}>Start over</button>
    </section>
  )
}
