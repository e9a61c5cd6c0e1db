// Each library's own mock. react-native-svg has none, and no test reads a drawing, so it draws
// nothing. Every other native module is behind the Device.
jest.mock('@lodev09/react-native-true-sheet', () =>
  require('@lodev09/react-native-true-sheet/mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-svg', () => {
  const Svg = () => null
  return { __esModule: true, default: Svg, Svg }
})
