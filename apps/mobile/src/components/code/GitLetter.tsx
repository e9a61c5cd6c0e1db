import { maxTextScales, type Tone } from '../../theme'
import type { GitMark } from '../../types/changes'
import { Text } from '../ui/Text'

const TONES: Record<GitMark, Tone> = {
  modified: 'warning',
  added: 'good',
  renamed: 'accent',
  deleted: 'failed',
  conflicted: 'failed',
}

export function GitLetter({ mark }: { mark: GitMark }) {
  return (
    <Text
      variant="smallStrong"
      tone={TONES[mark]}
      aria-label={mark}
      maxFontSizeMultiplier={maxTextScales.tight}
    >
      {mark.charAt(0).toUpperCase()}
    </Text>
  )
}
