import type { AccessTable } from './world.ts'

export const documents: AccessTable = {}
