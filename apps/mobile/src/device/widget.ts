import type { Tone } from '../theme'

/** A square dot and its words. */
export interface Fact {
  text: string
  tone: Tone
}

/** ios/FarperchWidget/Snapshot.swift reads this. */
export interface WidgetSnapshot {
  macName: string
  connection: Fact
  lastBuild: Fact
  reply: Fact
  buildUrl: string
  chatUrl: string
  updatedAt: number
}

export interface Widget {
  show: (snapshot: WidgetSnapshot) => void
  /** Leaves the widget saying that there is no Mac yet. */
  clear: () => void
}
