import type { Fact, WidgetSnapshot } from '@farperch/mobile/src/device/widget'
import { colors, tones } from '@farperch/mobile/src/theme'
import { type CSSProperties, useSyncExternalStore } from 'react'

import { WIDGET_STORAGE_KEY } from '../../phone/standInWidget'
import { widgetLinks } from '../widgetLinks'

function watchStorage(onChange: () => void): () => void {
  window.addEventListener('storage', onChange)
  return () => window.removeEventListener('storage', onChange)
}

function FactRow({ text, tone }: Fact) {
  return (
    <div>
      <span style={{ ...styles.dot, background: tones[tone] }} />
      {text}
    </div>
  )
}

function MacView(snapshot: WidgetSnapshot) {
  const time = new Date(snapshot.updatedAt).toLocaleTimeString([], { timeStyle: 'short' })

  return (
    <>
      <div style={styles.spread}>
        <span style={styles.heading}>{snapshot.macName}</span>
        <small style={{ color: tones.faint }}>As of {time}</small>
      </div>
      <FactRow {...snapshot.connection} />
      <FactRow {...snapshot.lastBuild} />
      <FactRow {...snapshot.reply} />
      <div style={styles.spread}>
        <button
          style={{ ...styles.link, background: colors.glassRaised }}
          onClick={() => widgetLinks.postMessage(snapshot.buildUrl)}
        >
          Build last project
        </button>
        <button
          style={{ ...styles.link, background: colors.accentFill }}
          onClick={() => widgetLinks.postMessage(snapshot.chatUrl)}
        >
          Open chat
        </button>
      </div>
    </>
  )
}

function NoMacView() {
  return (
    <>
      <div style={styles.heading}>No Mac yet</div>
      Open Farperch and scan the code on your Mac.
    </>
  )
}

/** Renders the app's widget snapshot as ios/FarperchWidget does. */
export function WidgetSection() {
  const json = useSyncExternalStore(watchStorage, () => localStorage.getItem(WIDGET_STORAGE_KEY))

  return (
    <section>
      <h2>Home Screen widget</h2>
      <div style={styles.widget}>
        {json ? <MacView {...(JSON.parse(json) as WidgetSnapshot)} /> : <NoMacView />}
      </div>
    </section>
  )
}

const styles = {
  widget: { padding: 16, borderRadius: 22, background: colors.background, color: tones.secondary },
  spread: { display: 'flex', alignItems: 'baseline', justifyContent: 'space-between', gap: 8 },
  heading: { font: '19px/28px Title', color: tones.primary },
  dot: { display: 'inline-block', width: 8, height: 8, marginRight: 8 },
  link: { flex: 1, margin: '10px 0 0', border: 0, borderRadius: 12, color: tones.onFill },
} satisfies Record<string, CSSProperties>
