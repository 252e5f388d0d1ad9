import type { OrderItem } from '@printmarket/contract'
import { type Paise, sum } from '@printmarket/domain'
import { sql } from 'kysely'
import type { Expression, ExpressionBuilder, RawBuilder, SqlBool } from 'kysely'
import { anyOf, type Db, json, type Tables } from '../../platform/database/index.ts'
import { inBatches, type PersonalData, type Subject } from '../../platform/personal-data.ts'
import { isUnfinished, ofShop, refundDueFromShop } from './access.ts'

const NO_ADDRESS = { label: '', line: '', city: '', postcode: '', lat: 0, lng: 0 }

function ofEitherSide({
  id,
  shopId,
}: Subject): (eb: ExpressionBuilder<Tables, 'orders'>) => Expression<SqlBool> {
  return (eb) => eb.or([eb('customerId', '=', id), ofShop(shopId)(eb)])
}

/** A quoted item is named in the shop's own words, which may be about either side. */
const quoteBlanks = sql`case when item ->> 'quoteId' is null then '{}' else '{"productName": ""}' end::jsonb`

function itemsWith(blanks: Partial<OrderItem>): RawBuilder<OrderItem[]> {
  return sql`(
    select jsonb_agg(item || ${json(blanks)}::jsonb || ${quoteBlanks} order by place)
    from jsonb_array_elements(items) with ordinality as line (item, place)
  )`
}

/** The numbers of the orders that a person has yet to see through, or on which their shop owes a refund. */
export async function activeOrderNumbers(db: Db, person: Subject): Promise<string[]> {
  const orders = await db
    .selectFrom('orders')
    .select('number')
    .where((eb) =>
      eb.or([
        eb.and([eb('customerId', '=', person.id), isUnfinished]),
        eb.and([ofShop(person.shopId)(eb), isUnfinished]),
        eb.and([ofShop(person.shopId)(eb), refundDueFromShop]),
      ]),
    )
    .orderBy('serial')
    .execute()
  return orders.map((order) => order.number)
}

/** What shops owe a customer for orders paid offline that fell through. */
export async function dueFromShops(db: Db, customerId: string): Promise<Paise> {
  const orders = await db
    .selectFrom('orders')
    .select('total')
    .where('customerId', '=', customerId)
    .where(refundDueFromShop)
    .execute()
  return sum(orders.map((order) => order.total))
}

/** Orders stay, for the other side's accounts, with their products and amounts and nothing of the person. */
export const orderData: PersonalData = {
  export: async (db, person) => ({
    orders: inBatches(
      await db
        .selectFrom('orders')
        .select('id')
        .where(ofEitherSide(person))
        .orderBy('serial')
        .execute(),
      (ids) =>
        db
          .selectFrom('orders')
          .selectAll()
          .where('id', '=', anyOf(ids))
          .orderBy('serial')
          .execute(),
    ),
  }),
  async erase(trx, { id, shopId }) {
    const placed = trx.selectFrom('orders').select('id').where('customerId', '=', id)
    await trx
      .updateTable('orders')
      .set({
        customerName: '',
        customerPhone: '',
        address: sql`address || ${json(NO_ADDRESS)}::jsonb`,
        trackingRef: null,
        items: itemsWith({ notes: '', artwork: null, backArtwork: null, proof: null }),
      })
      .where('customerId', '=', id)
      .execute()
    await trx
      .updateTable('orders')
      .set({ shopName: '', items: itemsWith({ choices: [], proof: null }) })
      .where('shopId', '=', shopId)
      .execute()
    await trx.deleteFrom('orderArtworks').where('orderId', 'in', placed).execute()
    await trx
      .deleteFrom('orderArtworks')
      .where('artworkId', 'in', trx.selectFrom('artworks').select('id').where('userId', '=', id))
      .execute()
    await trx
      .updateTable('orderEvents')
      .set({ note: '' })
      .where('note', '<>', sql.lit(''))
      .where('actor', '<>', 'system')
      .where((eb) => eb.or([eb('byUserId', '=', id), eb('orderId', 'in', placed)]))
      .execute()
  },
}
