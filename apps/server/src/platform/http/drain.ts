import type { FastifyInstance } from 'fastify'

const GRACE_MS = 20_000

/** Takes no new connection, and lets the requests under way finish, for a while. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A connection that is kept alive after its last answer would hold the server open.
  using _idle = setInterval(() => app.server.closeIdleConnections(), 100)
  using _deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS)
  await app.close()
}
