import type { Prompt } from './chat'

/** Lines of a file, of a diff or of some output, which the user shows to the agent. */
export interface Quote {
  /** Where the text is from, on one line: "Sources/Tide.swift:8–10", "Build errors in Tides". */
  source: string
  text: string
  /** The language of a code fence, such as "swift" or "diff". */
  language?: string
  /** What the user says about these lines. */
  comment?: string
}

export interface Draft extends Prompt {
  /** Quotes show as chips, and are written into the prompt's text when it is sent. */
  quotes?: Quote[]
}
