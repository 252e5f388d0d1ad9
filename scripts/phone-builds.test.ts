import { execFile } from 'node:child_process'
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'
import sharp from 'sharp'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { paymentScreenUrl } from '../packages/contract/src/index.ts'
import { appFolder, cacheFolder, root } from './folders.ts'

// A copy, so that native projects in the app's own folder are left alone. It finds the checkout's packages.
mkdirSync(cacheFolder, { recursive: true })
const folder = mkdtempSync(join(cacheFolder, 'prebuild-'))
for (const name of ['package.json', 'app.config.ts', 'assets'])
  cpSync(join(appFolder, name), join(folder, name), { recursive: true })
afterAll(() => rmSync(folder, { recursive: true }))

const prebuild = (server) =>
  promisify(execFile)(join(root, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: folder,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: server,
      APP_ID: 'com.example.print',
      GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
    },
  })
beforeAll(() => prebuild('https://print.example.com'), 180_000)

const read = (path) => readFileSync(join(folder, path), 'utf8')
const manifest = () => read('android/app/src/main/AndroidManifest.xml')
const plist = () => read('ios/Printmarket/Info.plist')
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found)

test('the phone builds ask for no more than the app uses', () => {
  expect(all(manifest(), /"android\.permission\.(\w+)"(?![^>]*"remove")/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ])
  expect(all(plist(), /<key>(\w+UsageDescription)</g)).toEqual([
    // The development client's. Its own build step removes it from a release.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
})

test("they carry the operator's id, and Google and a payment can return to them", () => {
  const [scheme] = paymentScreenUrl('1', 'app').split(':')
  expect(read('android/app/build.gradle')).toContain("applicationId 'com.example.print'")
  expect(all(manifest(), /android:scheme="(.+?)"/g)).toContain(scheme)
  expect(all(plist(), /<string>(.+?)</g)).toEqual(
    expect.arrayContaining([scheme, 'com.example.print', 'com.googleusercontent.apps.12-ab']),
  )
})

test('neither system is told to allow traffic without TLS', () => {
  expect(manifest()).not.toMatch(/usesCleartextTraffic|networkSecurityConfig/)
  expect(plist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
})

test('the icons are as the stores ask', async () => {
  const icon = 'ios/Printmarket/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'
  expect(await sharp(join(folder, icon)).metadata()).toMatchObject({ width: 1024, hasAlpha: false })
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
    /<background.*<foreground.*<monochrome/s,
  )
})

test('a release for a server without TLS is not built', async () => {
  await expect(prebuild('http://print.example.com')).rejects.toThrow('https address')
})
