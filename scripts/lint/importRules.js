/** In order from the top: a layer may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'stores',
  'db',
  'device',
  'types',
]
const FIRST_LAYER_WITHOUT_REACT = LAYERS.indexOf('services')

/** In order from the top: in every layer, a feature may import only those after it. */
const FEATURES = [
  'settings',
  'widget',
  'history',
  'chat',
  'mirror',
  'builds',
  'git',
  'changes',
  'composer',
  'sessions',
  'projects',
  'macs',
  'connection',
  'code',
  '{common,ui}',
]
const LAYERS_WITH_FEATURES = 'apps/mobile/src/{components,hooks,services}'

const notShipped = {
  regex: String.raw`^(\.\./)+(dev|test|bench)/|^@farperch/dev|^react-native-web$|^react-dom`,
  message: 'Shipped code knows nothing of the preview or the tests.',
}

const allIcons = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import icons one by one. The whole set adds 2 MB.',
}

const nativeLibraries = {
  group: [
    '**/device/native/*',
    '@dr.pogodin/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-*',
    '!react-native-gesture-handler',
    '!react-native-keyboard-controller',
    '!react-native-reanimated',
    '!react-native-safe-area-context',
    '!react-native-svg',
    '!react-native-true-sheet',
    '!react-native-worklets',
  ],
  message: 'Reach the phone through the Device. Only device/native imports this.',
}

const react = {
  regex: '^(react|react-native|zustand|@react-navigation/.*)$',
  allowTypeImports: true,
  message: 'The rules are plain TypeScript, with no React.',
}

function restrict(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [notShipped, ...patterns] },
      ],
    },
  }
}

function restrictLayer(layer, index) {
  const upwards = LAYERS.slice(0, index).map((above) => ({
    regex: String.raw`^(\.\./)+${above}/`,
    message: `Imports point down: ${LAYERS.join(' → ')}.`,
  }))
  const patterns = [
    allIcons,
    nativeLibraries,
    ...upwards,
    ...(index >= FIRST_LAYER_WITHOUT_REACT ? [react] : []),
  ]
  return restrict([`apps/mobile/src/${layer}/**/*.{ts,tsx}`], patterns)
}

const featureOrder = {
  files: [`${LAYERS_WITH_FEATURES}/**/*.{ts,tsx}`],
  ignores: ['**/*.test.*'],
  rules: {
    'import-x/no-restricted-paths': [
      'error',
      {
        zones: FEATURES.slice(1).map((feature, index) => ({
          target: `${LAYERS_WITH_FEATURES}/${feature}/**`,
          from: FEATURES.slice(0, index + 1).map((above) => `${LAYERS_WITH_FEATURES}/${above}/**`),
          message: `Features import one way: ${FEATURES.join(' → ')}.`,
        })),
      },
    ],
  },
}

const importRules = [
  featureOrder,
  restrict(
    ['packages/protocol/**/*.ts'],
    [{ regex: '^(node:|@farperch/)', message: 'The protocol does no I/O.' }],
  ),
  restrict(
    ['apps/bridge/**/*.ts'],
    [{ regex: 'child_process$', message: 'Start children through system/processes.' }],
  ),
  restrict(['apps/bridge/src/system/processes.ts'], []),
  restrict(['apps/mobile/src/**/*.{ts,tsx}'], [allIcons, nativeLibraries]),
  ...LAYERS.map(restrictLayer),
  restrict(['apps/mobile/src/device/native/**/*.{ts,tsx}'], [allIcons]),
]

module.exports = { importRules }
