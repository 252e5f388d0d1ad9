import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'
import { appFolder, root } from './folders.ts'

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function nativeSettings(env) {
  const { stdout } = await promisify(execFile)(
    join(root, 'node_modules/.bin/expo'),
    ['config', '--type', 'introspect', '--json'],
    { cwd: appFolder, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } },
  )
  return JSON.parse(stdout)._internal.modResults
}

test('the phone builds ask for no more than the app uses, and can return from Google', async () => {
  const { android, ios } = await nativeSettings({
    GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
  })

  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ])

  const explained = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))
  expect(explained.sort()).toEqual([
    // The development client's. Its own build step removes it from a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
  expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: ['com.googleusercontent.apps.12-ab'],
  })
}, 120_000)
