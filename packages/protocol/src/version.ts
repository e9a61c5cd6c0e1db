export const PROTOCOL_VERSION = 1

/** Says which side to update, for a bridge that speaks another version. */
export function describeOtherVersion(bridgeVersion: number): string {
  return bridgeVersion > PROTOCOL_VERSION
    ? 'This Mac’s bridge is newer than the app. Update Farperch on this phone.'
    : 'This Mac’s bridge is older than the app. Update the bridge on the Mac.'
}
