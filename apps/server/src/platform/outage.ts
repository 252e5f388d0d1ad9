/** Something that we depend on is down, slow or full. The same request may succeed later. */
export class Outage extends Error {
  override name = 'Outage'
}

/** The disk's own errors say what it could not do, as in `E_CANNOT_WRITE_FILE`. */
export function isOutage(error: Error & { code?: unknown }): boolean {
  return error instanceof Outage || String(error.code).startsWith('E_CANNOT_')
}
