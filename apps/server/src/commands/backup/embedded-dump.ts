import pg from 'pg'
import { readMigration } from '../../platform/database/migrate.ts'

// pg_dump cannot reach the embedded engine, and its WebAssembly port holds the whole dump in memory. So this
// writes the SQL: the migrations that made the schema, then the rows, then the sequences.

/** Ends each step of a dump. No value can hold it, since their line breaks are escaped. */
const END = '\n;\n-- next\n'
const ROWS_PER_STEP = 500

const TABLES = `
  select c.relname::text as name, array_agg(a.attname::text order by a.attnum) as columns
  from pg_class c join pg_attribute a on a.attrelid = c.oid
  where c.relnamespace = 'public'::regnamespace and c.relkind = 'r' and c.relname <> 'kysely_migration_lock'
    and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
  group by c.relname order by c.relname`

const SEQUENCES = `
  select format('select setval(%L, %s)', quote_ident(sequencename), last_value) as step
  from pg_sequences where schemaname = 'public' and last_value is not null`

type Table = { name: string; columns: string[] }

function literal(text: string | null): string {
  if (text === null) return 'null'
  return `E'${text.replaceAll(/['\\]/g, '$&$&').replaceAll('\n', '\\n').replaceAll('\r', '\\r')}'`
}

async function* rowsOf(client: pg.PoolClient, { name, columns }: Table): AsyncGenerator<string> {
  const [table, names] = [pg.escapeIdentifier(name), columns.map(pg.escapeIdentifier)]
  // A migration may have put rows there already.
  yield `delete from ${table}`
  await client.query(
    `declare dumped cursor for select ${names.map((column) => `${column}::text`).join()} from ${table}`,
  )
  for (;;) {
    const { rows } = await client.query<(string | null)[]>({
      text: `fetch ${ROWS_PER_STEP} from dumped`,
      rowMode: 'array',
    })
    if (rows.length === 0) break
    const values = rows.map((row) => `(${row.map(literal).join()})`).join(',\n')
    yield `insert into ${table} (${names.join()}) overriding system value values\n${values}`
  }
  await client.query('close dumped')
}

async function* steps(client: pg.PoolClient): AsyncGenerator<string> {
  const applied = await client.query<{ name: string }>(
    'select name from kysely_migration order by name',
  )
  for (const { name } of applied.rows) yield await readMigration(name)
  yield 'create table kysely_migration (name varchar(255) primary key, timestamp varchar(255) not null)'
  // Turns off triggers and foreign keys, so that the tables can be filled in any order.
  yield 'set local session_replication_role = replica'
  for (const table of (await client.query<Table>(TABLES)).rows) yield* rowsOf(client, table)
  for (const { step } of (await client.query<{ step: string }>(SEQUENCES)).rows) yield step
}

/** Dumps what the client's open transaction sees. */
export async function* dumpEmbedded(
  client: pg.PoolClient,
  signal: AbortSignal,
): AsyncGenerator<Uint8Array> {
  for await (const step of steps(client)) {
    signal.throwIfAborted()
    yield Buffer.from(step + END)
  }
}

/** Loads all of a dump or none. */
export async function loadEmbedded(
  client: pg.PoolClient,
  dump: AsyncIterable<Uint8Array>,
): Promise<void> {
  const decoder = new TextDecoder()
  let unfinished = ''
  await client.query('begin')
  try {
    for await (const chunk of dump) {
      const finished = (unfinished + decoder.decode(chunk, { stream: true })).split(END)
      unfinished = finished.pop() ?? ''
      for (const step of finished) await client.query(step)
    }
    await client.query('commit')
  } catch (error) {
    await client.query('rollback')
    throw error
  }
}
