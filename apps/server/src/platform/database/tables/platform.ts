export type PlatformTables = {
  meta: { key: string; value: string }
  uploadUsage: { day: number; userId: string; bytes: number }
  idempotencyKeys: {
    userId: string
    route: string
    key: string
    bodyHash: string
    result: object | null
    createdAt: Date
  }
}
