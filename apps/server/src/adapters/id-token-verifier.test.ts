import { generateKeyPairSync } from 'node:crypto'
import Fastify from 'fastify'
import { SignJWT, UnsecuredJWT } from 'jose'
import { afterAll, expect, test } from 'vitest'
import { createIdTokenVerifier, google } from './id-token-verifier.ts'

const NOW_S = 1_800_000_000
const newKey = (kid: string) => ({ kid, ...generateKeyPairSync('rsa', { modulusLength: 2048 }) })
const [current, next] = [newKey('current'), newKey('next')]

/** Stands in for Google's key server, on loopback. */
let published = [current]
const keyServer = Fastify().get('/certs', () => ({
  keys: published.map(({ kid, publicKey }) => ({
    ...publicKey.export({ format: 'jwk' }),
    kid,
    alg: 'RS256',
    use: 'sig',
  })),
}))
const origin = await keyServer.listen({ host: '127.0.0.1', port: 0 })
afterAll(() => keyServer.close())

const verifierAt = (path: string) =>
  createIdTokenVerifier(
    [google(['web', 'android', 'ios'], origin + path, 0)],
    () => new Date(NOW_S * 1000),
  )
const verify = verifierAt('/certs')
const claims = {
  iss: 'https://accounts.google.com',
  sub: '1081',
  aud: 'web',
  iat: NOW_S - 3600,
  exp: NOW_S + 60,
}
const token = (change: object = {}, key = current) =>
  new SignJWT({ ...claims, ...change })
    .setProtectedHeader({ alg: 'RS256', kid: key.kid })
    .sign(key.privateKey)

test.each([
  { iss: 'accounts.google.com' },
  { azp: 'web' },
  { azp: 'android' },
  { azp: 'ios' },
  { aud: 'ios', azp: 'ios' },
  { exp: NOW_S - 299 },
])('a token with %j is accepted', async (change) => {
  expect(await verify(await token(change))).toMatchObject({ sub: '1081' })
})

test.each([
  { iss: 'https://accounts.example' },
  { aud: 'another-app' },
  { aud: undefined },
  { azp: 'another-app' },
  { exp: NOW_S - 301 },
  { exp: undefined },
  { exp: NOW_S + 86_400 },
  { iat: NOW_S + 301 },
  { iat: undefined },
  { sub: undefined },
])('a token with %o is refused', async (change) => {
  await expect(verify(await token(change))).rejects.toMatchObject({ status: 401 })
})

test('a token that Google did not sign is refused', async () => {
  const publicPem = Buffer.from(current.publicKey.export({ type: 'spki', format: 'pem' }))
  for (const forged of [
    await token({}, { ...next, kid: current.kid }),
    await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256', kid: current.kid })
      .sign(publicPem),
    new UnsecuredJWT(claims).encode(),
    'not a token',
  ]) {
    await expect(verify(forged)).rejects.toMatchObject({ status: 401 })
  }
})

test('a new key is fetched when Google starts to use it', async () => {
  await expect(verify(await token({}, next))).rejects.toMatchObject({ status: 401 })
  published = [current, next]
  expect(await verify(await token({}, next))).toMatchObject({ sub: '1081' })
})

test('keys that cannot be had ask for a retry, and sign nobody out', async () => {
  await expect(verifierAt('/down')(await token())).rejects.toMatchObject({ status: 503 })
})
