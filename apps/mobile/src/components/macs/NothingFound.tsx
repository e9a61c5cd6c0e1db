import { useEffect, useState } from 'react'

import { Card } from '../ui/Card'
import { Text } from '../ui/Text'

const PATIENCE_MS = 5000

/** Mounted while the list is empty. It gives the search a few seconds before it speaks. */
export function NothingFound() {
  const [isDue, setIsDue] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isDue) return null

  return (
    <Card role="alert" attention="warning">
      <Text variant="strong">No Macs found. Is the bridge running on the same Wi-Fi?</Text>
      <Text tone="secondary">
        Farperch keeps looking. Some guest and office networks hide devices from each other, so you
        can also enter the Mac’s address.
      </Text>
    </Card>
  )
}
