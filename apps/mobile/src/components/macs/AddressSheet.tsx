import { DEFAULT_PORT } from '@farperch/protocol'
import { useState } from 'react'

import type { Address } from '../../device/sockets'
import { type AddressFormErrors, readAddressForm } from '../../services/macs/addressForm'
import { Button } from '../ui/Button'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { ADDRESS_INPUT } from './addressInput'

interface Props {
  onSubmit: (address: Address) => void
  onClose: () => void
}

export function AddressSheet({ onSubmit, onClose }: Props) {
  const [hostText, setHostText] = useState('')
  const [portText, setPortText] = useState(String(DEFAULT_PORT))
  const [errors, setErrors] = useState<AddressFormErrors>()

  function submit(): void {
    const form = readAddressForm(hostText, portText)
    if (!form.address) return setErrors(form.errors)

    onClose()
    onSubmit(form.address)
  }

  return (
    <Sheet title="Enter an address" onClose={onClose}>
      <Text tone="secondary">
        The bridge prints its address when it starts. A VPN address works too.
      </Text>
      <TextField
        {...ADDRESS_INPUT}
        autoFocus
        label="Host"
        placeholder="IP address or host name"
        enterKeyHint="go"
        value={hostText}
        onChangeText={setHostText}
        onSubmitEditing={submit}
        error={errors?.host}
      />
      <TextField
        label="Port"
        inputMode="numeric"
        placeholder={String(DEFAULT_PORT)}
        value={portText}
        onChangeText={setPortText}
        onSubmitEditing={submit}
        error={errors?.port}
      />
      <Button kind="primary" label="Continue" onPress={submit} />
    </Sheet>
  )
}
