import type { Row, Trx } from './database/index.ts'

/** Records what an agent or the operator did. It can never be erased, so it holds ids and no words. */
export async function logAction(trx: Trx, action: Omit<Row<'auditLog'>, 'id'>): Promise<void> {
  await trx.insertInto('auditLog').values(action).execute()
}
