import { Refusal, refusal, requiredText } from '@printmarket/contract'
import * as errors from 'jose/errors'
import { createRemoteJWKSet } from 'jose/jwks/remote'
import { decodeJwt } from 'jose/jwt/decode'
import { jwtVerify, type JWTVerifyGetKey } from 'jose/jwt/verify'

/** Refuses with `signed_out`, or `try_again` if its keys cannot be had. */
export type IdTokenVerifier = (token: string) => Promise<{ sub: string; issuedAt: Date }>

export type TrustedIssuer = { names: string[]; keys: JWTVerifyGetKey; clientIds: string[] }

const CLOCK_SKEW_S = 300
const LONGEST_LIFE_S = 24 * 60 * 60
const subject = requiredText(255)

export function google(
  clientIds: string[],
  keysUrl = 'https://www.googleapis.com/oauth2/v3/certs',
  cooldownMs = 30_000,
): TrustedIssuer {
  const remoteKeys = createRemoteJWKSet(new URL(keysUrl), { cooldownDuration: cooldownMs })
  return {
    names: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds,
    keys: (header, token) =>
      remoteKeys(header, token).catch((error: unknown) => {
        const badToken =
          error instanceof errors.JWKSNoMatchingKey ||
          error instanceof errors.JWKSMultipleMatchingKeys
        // Google being out of reach says nothing about the person, and must not sign them out.
        throw badToken
          ? refusal('signed_out')
          : Object.assign(refusal('try_again'), { cause: error })
      }),
  }
}

export function createIdTokenVerifier(trusted: TrustedIssuer[], now: () => Date): IdTokenVerifier {
  async function verify(token: string): ReturnType<IdTokenVerifier> {
    const { iss = '' } = decodeJwt(token)
    const issuer = trusted.find(({ names }) => names.includes(iss))
    if (!issuer) throw refusal('signed_out')
    const { payload } = await jwtVerify<{ azp?: string; exp: number; iat: number }>(
      token,
      issuer.keys,
      {
        algorithms: ['RS256'],
        audience: issuer.clientIds,
        requiredClaims: ['exp'],
        maxTokenAge: LONGEST_LIFE_S,
        clockTolerance: CLOCK_SKEW_S,
        currentDate: now(),
      },
    )
    const forAnotherApp = payload.azp !== undefined && !issuer.clientIds.includes(payload.azp)
    const livesTooLong = payload.exp - now().getTime() / 1000 >= LONGEST_LIFE_S
    if (forAnotherApp || livesTooLong) throw refusal('signed_out')
    return { sub: subject.parse(payload.sub), issuedAt: new Date(Math.round(payload.iat * 1000)) }
  }

  // The library's errors can quote the token, so none of them goes further than this.
  return (token) =>
    verify(token).catch((error: unknown) =>
      Promise.reject(error instanceof Refusal ? error : refusal('signed_out')),
    )
}
