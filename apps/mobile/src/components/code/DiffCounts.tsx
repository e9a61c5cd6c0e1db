import { maxTextScales } from '../../theme'
import { Text } from '../ui/Text'

export function DiffCounts({ added, removed }: { added: number; removed: number }) {
  return (
    <Text
      variant="small"
      tone="good"
      maxFontSizeMultiplier={maxTextScales.tight}
      aria-label={`${added} added, ${removed} removed`}
    >
      +{added.toLocaleString('en-US')}{' '}
      <Text variant="small" tone="failed" maxFontSizeMultiplier={maxTextScales.tight}>
        −{removed.toLocaleString('en-US')}
      </Text>
    </Text>
  )
}
