import type { Gateway } from '../../adapters/payment-provider.ts'
import type { Db } from '../../platform/database/index.ts'

/** Test payments make real entries in the ledger, so its first capture ties a database to test keys or to live ones. */
export async function refuseOtherKeys(db: Db, { isLive }: Gateway): Promise<void> {
  const value = isLive ? 'live' : 'test'
  await db
    .insertInto('meta')
    .values({ key: 'gateway-keys', value })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({ value })
        .where((eb) =>
          eb('meta.value', '=', value).or(
            eb.not(eb.exists(eb.selectFrom('captures').select('ref'))),
          ),
        ),
    )
    .returning('key')
    .executeTakeFirstOrThrow(
      () =>
        new Error(
          `This database holds ${isLive ? 'test' : 'real'} payments, so the gateway's ${value} keys need another.`,
        ),
    )
}
