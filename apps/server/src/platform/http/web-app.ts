import { extname, join } from 'node:path'
import staticFiles from '@fastify/static'
import { refusal } from '@printmarket/contract'
import type { FastifyInstance } from 'fastify'
import helmet from 'helmet'
import { sendRefusal } from './errors.ts'

const GOOGLE = 'https://accounts.google.com'

/** The page runs only our scripts and Google's sign-in, whose pop-up must be able to answer it. */
export function setSecurityHeaders(app: FastifyInstance, overTls: boolean): void {
  // Made once: Fastify's plugin for this works the whole policy out again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", GOOGLE],
        connectSrc: ["'self'", 'blob:', 'data:', GOOGLE],
        // React Native for the web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'", GOOGLE],
        fontSrc: ["'self'", 'data:'],
        frameSrc: [GOOGLE],
        imgSrc: ["'self'", 'blob:', 'data:'],
        upgradeInsecureRequests: null,
      },
    },
    strictTransportSecurity: overTls,
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
  })
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  )
}

/** Serves the exported web app. Any address that is neither the API nor a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    const hashedFolders = [join(folder, '_expo'), join(folder, 'assets')]
    await app.register(staticFiles, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const hashed = hashedFolders.some((hashedFolder) => path.startsWith(hashedFolder))
        void reply.header(
          'cache-control',
          hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        )
      },
    })
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?')
    const isScreen =
      folder && request.method === 'GET' && !path.startsWith('/api/') && !extname(path)
    return isScreen ? reply.sendFile('index.html') : sendRefusal(reply, refusal('not_found'))
  })
}
