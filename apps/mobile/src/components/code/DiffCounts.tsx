import { Text } from '../ui/Text'

export function DiffCounts({ added, removed }: { added: number; removed: number }) {
  return (
    <Text variant="small" tone="good" aria-label={`${added} added, ${removed} removed`}>
      +{added}{' '}
      <Text variant="small" tone="failed">
        −{removed}
      </Text>
    </Text>
  )
}
