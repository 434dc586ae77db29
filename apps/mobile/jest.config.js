const { transform } = require('jest-expo/jest-preset')

const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@noble',
  '@react-navigation',
  '@scure',
  '@shopify/flash-list',
  'lucide-react-native',
  'mime',
  'p-map',
  'pretty-bytes',
  'react-error-boundary',
  'standard-navigation',
  'txml',
]

module.exports = {
  displayName: 'mobile',
  preset: 'jest-expo',
  setupFiles: ['./test/setup.ts'],
  // The entries that Metro uses. Worklets do not work in the prebuilt ones.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}
