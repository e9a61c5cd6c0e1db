import { type FarperchError, toFarperchError } from '@farperch/protocol'

import type { Address } from '../../device/sockets'
import { parseTypedAddress, parseTypedPort } from './typedAddress'

export type AddressFormErrors = Partial<Record<keyof Address, FarperchError>>

/** A port that was pasted with the host wins over the port field. */
export function readAddressForm(
  hostText: string,
  portText: string,
): { address?: Address; errors: AddressFormErrors } {
  const errors: AddressFormErrors = {}

  function readField<Value>(field: keyof Address, parse: () => Value): Value | undefined {
    try {
      return parse()
    } catch (error) {
      errors[field] = toFarperchError(error)
      return undefined
    }
  }

  const typed = readField('host', () => parseTypedAddress(hostText))
  const port = typed?.port ?? readField('port', () => parseTypedPort(portText))
  return { address: typed && port ? { host: typed.host, port } : undefined, errors }
}
