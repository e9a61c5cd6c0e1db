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
        <li>Send “explain main.swift”.</li>
        <li>In Projects, open Tides and build it. It fails.</li>
        <li>Tap Fix with agent, send, allow both edits and see Changes.</li>
        <li>Run it, then drive the Mac from the Screen tab.</li>
      </ol>
      <TroubleSection />
      <ScreenSection />
      <WidgetSection />
    </>
  )
}

const container = document.getElementById('panel')
if (container) createRoot(container).render(<Panel />)
