import { Text } from './Text'

export function ErrorText({ error }: { error?: { message: string } }) {
  if (!error) return null

  return (
    <Text role="alert" variant="small" tone="failed">
      {error.message}
    </Text>
  )
}
