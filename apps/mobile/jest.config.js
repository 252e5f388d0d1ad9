const path = require('node:path')

const lucide = path.dirname(require.resolve('lucide-react-native'))

/** Packages that ship only as ES modules or as JSX. */
const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  'burnt',
]

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: './jest/environment.js',
  setupFilesAfterEnv: ['./jest/hermes.js', './jest/native-modules.js', './jest/network.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^d3-dsv$': path.join(path.dirname(require.resolve('d3-dsv')), 'd3-dsv.min.js'),
    '^lucide-react-native/(.*)$': path.join(lucide, '$1.js'),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-reanimated/plugin)/',
  ],
})

module.exports = {
  projects: [phone('ios'), phone('android')],
  globalSetup: './jest/start-server.js',
  globalTeardown: './jest/stop-server.js',
  testTimeout: 240_000,
}
