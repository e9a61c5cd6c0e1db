import { Text } from '../ui/Text'

export function DiffCounts({ added, removed }: { added: number; removed: number }) {
  return (
    <Text variant="small" tone="good" aria-label={`${added} added, ${removed} removed`}>
      +{added.toLocaleString('en-US')}{' '}
      <Text variant="small" tone="failed">
        −{removed.toLocaleString('en-US')}
      </Text>
    </Text>
  )
}
