import { readdir, readFile } from 'node:fs/promises'
import { sql } from 'kysely'
import { type Migration, Migrator } from 'kysely/migration'
import type { Db } from './sql.ts'

const folder = new URL('migrations/', import.meta.url)

export function readMigration(file: string): Promise<string> {
  return readFile(new URL(file, folder), 'utf8')
}

function migration(file: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readMigration(file)).execute(db)
    },
  }
}

/** Applies the SQL files that this database lacks, in name order, in one transaction under a lock. */
export async function migrate(db: Db): Promise<void> {
  const migrations = Object.fromEntries(
    (await readdir(folder)).map((file) => [file, migration(file)]),
  )
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest()
  if (error) throw error
}
