// Stand-ins for native code, from each library where it has one. Everything above them is real.

require('@shopify/flash-list/jestSetup')
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)

// A build with no push project calls none of it.
jest.mock('expo-notifications', () => ({}))
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false })),
  getCurrentPositionAsync: jest.fn(),
}))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('burnt', () => ({ toast: jest.fn() }))
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-secure-store', () => {
  const keychain = new Map()
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  }
})
jest.mock('react-native-nitro-modules', () => {
  const google = {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  }
  return { NitroModules: { createHybridObject: () => google }, getHostComponent: jest.fn() }
})
