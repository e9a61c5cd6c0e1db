const message = 'Hermes does not have this. It would pass the tests, and crash on a phone.'

const MISSING_GLOBALS = ['TextDecoder', 'Buffer', 'crypto', 'structuredClone', 'WebAssembly']
const MISSING_METHODS = ['toSorted', 'groupBy', 'throwIfAborted']
const MISSING_FROM_INTL = ['RelativeTimeFormat', 'PluralRules', 'Segmenter']
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']

const hermesRules = {
  files: ['apps/mobile/src/**', 'packages/protocol/src/**'],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...MISSING_GLOBALS.map((name) => ({ name, message })),
      ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app talks only to the bridge.' })),
    ],
    'no-restricted-properties': [
      'error',
      ...MISSING_METHODS.map((property) => ({ property, message })),
      ...MISSING_FROM_INTL.map((property) => ({ object: 'Intl', property, message })),
    ],
  },
}

module.exports = { hermesRules }
