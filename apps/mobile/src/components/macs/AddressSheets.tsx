import { DEFAULT_PORT } from '@farperch/protocol'
import { useState } from 'react'

import type { Mac } from '../../db/macTable'
import type { Address } from '../../device/sockets'
import { useApp } from '../../hooks/common/useApp'
import { type AddressFormErrors, readAddressForm } from '../../services/macs/typedAddress'
import { Button } from '../ui/Button'
import type { InputProps } from '../ui/Input'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { TextInputSheet } from '../ui/TextInputSheet'

const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies InputProps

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

export function VpnAddressSheet({ mac, onClose }: { mac: Mac; onClose: () => void }) {
  const { macs } = useApp()

  return (
    <TextInputSheet
      title={`Reach ${mac.name} from elsewhere`}
      explanation="Farperch tries this address when the Mac doesn’t answer on Wi-Fi. Your VPN’s app shows it. Leave it empty to use Wi-Fi only."
      field={{ ...ADDRESS_INPUT, label: 'VPN address', placeholder: 'IP address or host name' }}
      initialText={mac.vpnHost ?? ''}
      submitLabel="Save"
      onSubmit={(text) => macs.setVpnHost(mac, text)}
      onClose={onClose}
    />
  )
}
