const { join } = require('node:path')

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@exodus',
  '@noble',
  '@?firebase',
  'lucide-react-native',
  'react-error-boundary',
]

const getMockPath = (name) => join(__dirname, 'mocks', name)

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: join(__dirname, '../..'),
    roots: [__dirname],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
    ],
    moduleNameMapper: {
      // Only the native binding is replaced, so that the library's own JavaScript runs.
      '^\\./AudioModule$': getMockPath('audio'),
      '^\\./ExpoCryptoAES$': getMockPath('aes'),
      '^\\./ExpoCrypto$': getMockPath('random'),
      '^\\./specs/NativeModule\\w+Picker$': getMockPath('dateDialog'),
      // The whole library is replaced.
      '^@react-native-async-storage/async-storage$': getMockPath('asyncStorage'),
      '^expo-(print|sharing|document-picker)$': getMockPath('documents'),
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      join(__dirname, 'support/hermesGlobals.ts'),
    ],
    setupFilesAfterEnv: [join(__dirname, 'support/setup.ts')],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // The first test of a file includes the Babel transform of lazily loaded modules.
  testTimeout: 180_000,
}
