// A fixed zone with daylight saving makes the date tests independent of the machine.
process.env.TZ = 'Europe/London'

// Packages that publish ES modules or untranspiled sources.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'axios',
  'immer',
  'lucide-react-native',
  'p-throttle',
  'react-redux',
  'standard-navigation'
]

export default {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.js'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // React's development build reads these for every element, and a sandbox global is slow to read.
  sandboxInjectedGlobals: ['Array', 'Error', 'Object'],
  // The first render in a file transforms React Native's lazily loaded modules.
  testTimeout: 60_000
}
