import { useStore } from 'zustand'

import { useApp } from '../../hooks/useApp'
import { Banner } from '../ui/Banner'
import { Sentence } from '../ui/Sentence'
import { Status } from '../ui/Status'

export function ToastBanner() {
  const { toastStore, toasts } = useApp()
  const { toast } = useStore(toastStore)
  if (!toast) return null

  return (
    <Banner label={toast.text} onPress={toasts.dismiss} onTimeout={toasts.dismiss}>
      {toast.isFailure && <Status label="That didn’t work" tone="failed" />}
      <Sentence tone="primary" selectable={false}>
        {toast.text}
      </Sentence>
    </Banner>
  )
}
