/** Replaces react-native-quick-base64, which is native. */
export const fromByteArray = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64')

export const toByteArray = (text: string) => new Uint8Array(Buffer.from(text, 'base64'))
