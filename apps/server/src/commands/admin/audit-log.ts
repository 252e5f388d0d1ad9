import { indiaClock } from '../../features/ledger/index.ts'
import { readAuditLog } from '../../features/operator/index.ts'
import { openExistingDatabase, type StoreOptions } from '../store.ts'
import { printTable } from './terminal.ts'

export async function printAuditLog(
  options: StoreOptions & { about?: string; before?: number; limit: number },
): Promise<void> {
  await using database = await openExistingDatabase(options)
  const entries = await readAuditLog(database.db, options)
  if (entries.length === 0) return console.error('There are no such entries.')
  printTable(
    ['Entry', 'At (IST)', 'Action', 'On', 'By'],
    entries.map(({ id, at, action, subjectId, subjectName, actorId, actorName }) => [
      String(id),
      indiaClock(at),
      action,
      `${subjectId} ${subjectName ?? ''}`,
      actorId ? `${actorId} ${actorName}` : 'operator',
    ]),
  )
  if (entries.length === options.limit)
    console.error(`For older entries, add --before ${entries.at(-1)?.id}.`)
}
