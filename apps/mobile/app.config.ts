import type { ExpoConfig } from 'expo/config'

export default {
  name: 'Printmarket',
  slug: 'printmarket',
  scheme: 'printmarket',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: ['expo-router'],
} satisfies ExpoConfig
