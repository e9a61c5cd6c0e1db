import {
  DEFAULT_PORT,
  FarperchError,
  ipAddressSchema,
  portSchema,
  toFarperchError,
} from '@farperch/protocol'
import * as v from 'valibot'

import type { Address } from '../../device/sockets'

const MAX_TEXT_LENGTH = 500
const MAX_HOST_LENGTH = 253

/** Zero-width characters and direction marks, which come along with a copied address. */
const INVISIBLE = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g
const SPACE_AROUND_PUNCTUATION = / ?([.:/[\]]) ?/g
const URL_SCHEME = /^[a-z][a-z\d+.-]*:\/\//
const URL_PATH = /[/?#].*$/
const URL_USER = /^.*@/
const BRACKETED_HOST_AND_PORT = /^\[(.*)\](?::(.*))?$/
const HOST_AND_PORT = /^([^:]*):([^:]*)$/
const HOST_SPACE_PORT = /^(\S+) (\d+)$/
const TRAILING_DOT = /\.$/
const DIGITS = /^\d+$/
const MEANT_AS_IPV4 = /^[\d.,]+$/
const HOST_NAME_LABEL = /^[a-z\d]([a-z\d_-]{0,61}[a-z\d])?$/

function reject(problem: string): never {
  throw new FarperchError('bad_request', problem)
}

function normalise(text: string): string {
  if (text.length > MAX_TEXT_LENGTH) reject('That is too long to be an address.')

  return text.normalize('NFKC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().toLowerCase()
}

function checkHost(host: string): string {
  if (v.safeParse(ipAddressSchema, host).success) return host

  if (host === '') reject('Enter the Mac’s IP address or host name.')
  if (host.length > MAX_HOST_LENGTH) reject('That is too long to be an address.')
  if (MEANT_AS_IPV4.test(host)) {
    reject('An IP address is four numbers from 0 to 255, with dots between.')
  }
  if (host.includes(':')) {
    reject('That isn’t an IPv6 address. With a port, write it as [address]:port.')
  }
  if (!host.split('.').every((label) => HOST_NAME_LABEL.test(label))) {
    reject('A host name has only the letters a to z, digits and hyphens, as in studio-mac.local.')
  }

  return host
}

/** Empty text means the bridge's usual port. */
function parseTypedPort(text: string): number {
  const digits = normalise(text)
  if (digits === '') return DEFAULT_PORT
  if (DIGITS.test(digits) && v.is(portSchema, Number(digits))) return Number(digits)

  return reject('A port is a number from 1 to 65535.')
}

/** Reads an IP address or a host name: alone, with a port, or inside a URL. */
export function parseTypedAddress(text: string): { host: string; port?: number } {
  const address = normalise(text)
    .replace(SPACE_AROUND_PUNCTUATION, '$1')
    .replace(URL_SCHEME, '')
    .replace(URL_PATH, '')
    .replace(URL_USER, '')
    .replace(TRAILING_DOT, '')
  const parts =
    BRACKETED_HOST_AND_PORT.exec(address) ??
    HOST_AND_PORT.exec(address) ??
    HOST_SPACE_PORT.exec(address)
  const [, host = address, port] = parts ?? []

  return {
    host: checkHost(host.replace(TRAILING_DOT, '')),
    port: port ? parseTypedPort(port) : undefined,
  }
}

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
