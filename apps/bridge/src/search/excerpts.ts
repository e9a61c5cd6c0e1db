import { shorten, takeEnd, type TextMatch, toQueryPattern } from '@farperch/protocol'

const EXCERPT_LENGTH = 120
/** The text before a match is kept short, so that the match shows on a narrow phone. */
const MAX_LEAD_LENGTH = 24

/** Locates the match in a line. Asking ripgrep for offsets can print megabytes for one long line. */
export function patternFor(query: string): RegExp {
  return new RegExp(toQueryPattern(query), 'iu')
}

export function excerptContext(line: string): string {
  return shorten(line.trim(), EXCERPT_LENGTH)
}

function shortenLead(lead: string): string {
  if (lead.length <= MAX_LEAD_LENGTH) return lead

  return `…${takeEnd(lead, MAX_LEAD_LENGTH - 1)}`
}

export function excerptMatch(
  line: string,
  pattern: RegExp,
): Pick<TextMatch, 'column' | 'text' | 'start' | 'end'> {
  const found = pattern.exec(line)
  const index = found?.index ?? 0
  const matched = found?.[0] ?? ''

  const lead = shortenLead(line.slice(0, index).trimStart())
  const rest = shorten(line.slice(index + matched.length).trimEnd(), EXCERPT_LENGTH)
  return {
    column: index,
    text: lead + matched + rest,
    start: lead.length,
    end: lead.length + matched.length,
  }
}
