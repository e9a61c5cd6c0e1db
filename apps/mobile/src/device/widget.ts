import type { Tone } from '../theme'

/** One row of the widget: a coloured dot and its text. */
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
  /** Resets the widget to its state for no paired Mac. */
  clear: () => void
}
