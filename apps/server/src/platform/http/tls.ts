import { readFileSync } from 'node:fs'
import { createSecureContext, Server } from 'node:tls'
import { refusal } from '@printmarket/contract'
import type { FastifyInstance } from 'fastify'
import { HEALTH_PATH } from './health.ts'

export type CertificateFiles = { cert: string; key: string }

/** Our own certificate, the addresses of proxies whose forwarded headers are believed, or both. */
export type Tls = { files?: CertificateFiles; proxies?: string[] }

/** Throws unless the key is the certificate's. */
export function readCertificate(files: CertificateFiles): { cert: Buffer; key: Buffer } {
  const pair = { cert: readFileSync(files.cert), key: readFileSync(files.key) }
  createSecureContext(pair)
  return pair
}

/** Takes up a renewed certificate, and drops no connection. A bad one leaves the old one in use. */
export function reloadCertificate(app: FastifyInstance, { files }: Tls): void {
  if (!files || !(app.server instanceof Server)) return
  try {
    app.server.setSecureContext(readCertificate(files))
    app.log.info('certificate reloaded')
  } catch (err) {
    app.log.error({ err }, 'certificate not reloaded')
  }
}

/** Refuses whatever went around the proxy, or reached it unencrypted. Only its health checks come direct. */
export function requireTls(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const allowed =
      request.protocol === 'https' || request.routeOptions.url?.startsWith(HEALTH_PATH)
    done(allowed ? undefined : refusal('bad_request', { detail: 'Use https.' }))
  })
}
