const path = require('node:path')

const ESM_ONLY = [
  '@noble',
  '@scure',
  '@agentclientprotocol',
  'exifreader',
  'marked',
  'uuid',
  'get-port',
  'fuzzysort',
]
const REACT_NATIVE = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@lodev09',
  '@sayem314',
  '@dr.pogodin',
  'lucide-react-native',
  'standard-navigation',
]

const compileOnly = (packages) => [`/node_modules/(?!(${packages.join('|')})/)`]

// SWC keeps a run with a cold cache short. React Native's code needs its own Babel preset.
const compileForNode = ['@swc/jest', { jsc: { target: 'es2022' } }]

const shared = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['apps', 'packages', 'dev', 'test'].map((folder) => `<rootDir>/${folder}`),
  clearMocks: true,
  // Looking up a global is slow in Jest's sandbox, and React and the handshake do it constantly.
  sandboxInjectedGlobals: ['Object', 'Array', 'Math', 'Reflect', 'BigInt'],
}

/** For the protocol, the bridge and the phone's services, none of which import React Native. */
const nodeProject = {
  ...shared,
  transform: { '\\.(m?js|tsx?)$': compileForNode },
  transformIgnorePatterns: compileOnly(ESM_ONLY),
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpEveryTest.ts'],
}

/** For components, and for the adapters to native libraries. */
const phoneProject = {
  ...shared,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '/apps/bridge/src/': compileForNode, '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: compileOnly([...ESM_ONLY, ...REACT_NATIVE]),
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/setUpEveryTest.ts',
    '<rootDir>/test/support/mockNativeViews.js',
  ],
}

module.exports = { nodeProject, phoneProject }
