export type PlatformTables = {
  meta: { key: string; value: string }
  idempotencyKeys: {
    userId: string
    route: string
    key: string
    bodyHash: string
    result: object | null
    createdAt: Date
  }
}
