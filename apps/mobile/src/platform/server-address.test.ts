import { afterEach, expect, jest, test } from '@jest/globals'
import { checkedAddress } from './server-address-rule'

const { EXPO_PUBLIC_API_URL } = process.env
afterEach(() => {
  Object.assign(globalThis, { __DEV__: true })
  Object.assign(process.env, { EXPO_PUBLIC_API_URL })
})

function addressIn(build: 'release' | 'development', setting: string) {
  Object.assign(globalThis, { __DEV__: build === 'development' })
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: setting })
  jest.resetModules()
  return jest.requireActual<{ serverAddress: string }>('./server-address').serverAddress
}

test.each([
  'http://print.example.com',
  'http://127.0.0.1:3000',
  'ws://print.example.com',
  'print.example.com',
  '',
])('a release build refuses "%s" as its server', (setting) => {
  expect(() => addressIn('release', setting)).toThrow('needs https')
})

test('a release build takes https, however it was pasted', () => {
  expect(addressIn('release', ' https://print.example.com/ ')).toBe('https://print.example.com')
})

test('a development build may use http', () => {
  expect(addressIn('development', 'http://127.0.0.1:3000')).toBe('http://127.0.0.1:3000')
})

test("the web's release goes without TLS only on loopback", () => {
  expect(checkedAddress('http://localhost:3000', 'loopback')).toBe('http://localhost:3000')
  for (const address of ['http://localhost.example.com', 'http://localhost@example.com'])
    expect(() => checkedAddress(address, 'loopback')).toThrow('needs https')
})
