import Fastify from 'fastify'
import { exportJWK, generateKeyPair, SignJWT } from 'jose'

const CLIENT_ID = 'web.apps.googleusercontent.example'

export type FakeGoogle = AsyncDisposable & {
  /** The settings that point a server here. */
  environment: { GOOGLE_WEB_CLIENT_ID: string; GOOGLE_KEYS_URL: string }
  idToken(sub: string): Promise<string>
}

/** Stands in for Google on loopback: it signs ID tokens, and publishes their key. */
export async function startFakeGoogle(): Promise<FakeGoogle> {
  const { publicKey, privateKey } = await generateKeyPair('RS256')
  const header = { alg: 'RS256', kid: 'fake' }
  const keys = [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }]
  const app = Fastify({ forceCloseConnections: true }).get('/certs', () => ({ keys }))
  const origin = await app.listen({ host: '127.0.0.1', port: 0 })
  return {
    environment: { GOOGLE_WEB_CLIENT_ID: CLIENT_ID, GOOGLE_KEYS_URL: `${origin}/certs` },
    idToken: (sub) =>
      new SignJWT({ iss: 'https://accounts.google.com', aud: CLIENT_ID, sub })
        .setProtectedHeader(header)
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(privateKey),
    [Symbol.asyncDispose]: () => app.close(),
  }
}
