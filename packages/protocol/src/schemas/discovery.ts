export const discoveryCalls = {}
