import { type TurboModule, TurboModuleRegistry } from 'react-native'

/** QrDecoderModule.kt. iOS has no such module, because its camera finds codes by itself. */
export interface Spec extends TurboModule {
  /** Takes a square of RGBA pixels as base64. Returns null if it contains no QR code. */
  decode: (pixels: string, side: number) => Promise<string | null>
}

export default TurboModuleRegistry.get<Spec>('QrDecoder')
