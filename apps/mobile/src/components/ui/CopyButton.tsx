import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import { useEffect, useState } from 'react'

import { useApp } from '../../hooks/common/useApp'
import type { ButtonKind } from './Button'
import { IconButton } from './IconButton'

const CONFIRMATION_MS = 1500

interface Props {
  label: string
  readText: () => string
  kind?: ButtonKind
}

export function CopyButton({ label, readText, kind = 'quiet' }: Props) {
  const { device, settings } = useApp()
  const [hasCopied, setHasCopied] = useState(false)

  useEffect(() => {
    if (!hasCopied) return undefined

    const timer = setTimeout(() => setHasCopied(false), CONFIRMATION_MS)
    return () => clearTimeout(timer)
  }, [hasCopied])

  function copy(): void {
    device.clipboard.write(readText())
    settings.playHaptic('tap')
    setHasCopied(true)
  }

  if (hasCopied) {
    return <IconButton label="Copied" icon={Check} tone="good" kind={kind} onPress={copy} />
  }

  return <IconButton label={label} icon={Copy} kind={kind} onPress={copy} />
}
