import { createRoot } from 'react-dom/client'

import { ScreenSection } from './ScreenSection'
import { TroubleSection } from './TroubleSection'
import { WidgetSection } from './WidgetSection'

function Panel() {
  return (
    <>
      <h1>Farperch preview</h1>
      <p>The real app and the real bridge, with a demo Mac.</p>
      <h2>A tour</h2>
      <ol>
        <li>Tap Scan QR, then Codes match.</li>
        <li>Tap “Give me a tour of this project”, and send it.</li>
        <li>Follow the reply: steer, review, undo, test, try the app and push.</li>
      </ol>
      <TroubleSection />
      <ScreenSection />
      <WidgetSection />
    </>
  )
}

const container = document.getElementById('panel')
if (container) createRoot(container).render(<Panel />)
