import type { SelectQueryBuilder } from 'kysely'
import type { Db, Tables } from '../../platform/database/index.ts'
import type { PersonalData, Subject } from '../../platform/personal-data.ts'
import { takeOutOfLibrary } from '../artworks/index.ts'

function ordersOf(
  db: Db,
  { id, shopId }: Subject,
): SelectQueryBuilder<Tables, 'orders', { id: string }> {
  return db
    .selectFrom('orders')
    .select('id')
    .where((eb) =>
      eb.or([eb('customerId', '=', id), eb.and({ shopId: shopId ?? '', shopSees: true })]),
    )
}

/** A proof is one side's work on the other's name and number, so it goes when either of them does. */
export const proofData: PersonalData = {
  export: async (db, person) => ({
    proofs: await db
      .selectFrom('proofs')
      .select(['orderId', 'version', 'status', 'note', 'changes', 'sentAt'])
      .where('orderId', 'in', ordersOf(db, person))
      .execute(),
  }),
  async erase(trx, person) {
    const erased = await trx
      .deleteFrom('proofs')
      .where('orderId', 'in', ordersOf(trx, person))
      .returning(['file', 'thumbnailId', 'previewId', 'backThumbnailId', 'backPreviewId'])
      .execute()
    await takeOutOfLibrary(
      trx,
      erased.map(({ file }) => file.id),
    )
    return erased
      .flatMap((row) => [row.thumbnailId, row.previewId, row.backThumbnailId, row.backPreviewId])
      .filter((id) => id !== null)
  },
}
