import { useStore } from 'zustand'

import { useApp } from '../../hooks/common/useApp'
import { Banner } from './Banner'
import { Status } from './Status'
import { TextWithCode } from './TextWithCode'

export function Toast() {
  const { toasts } = useApp()
  const { toast } = useStore(toasts.store)
  if (!toast) return null

  return (
    <Banner label={toast.text} onPress={toasts.dismiss} onTimeout={toasts.dismiss}>
      {toast.isFailure && <Status label="That didn’t work" tone="failed" />}
      <TextWithCode tone="primary" selectable={false}>
        {toast.text}
      </TextWithCode>
    </Banner>
  )
}
