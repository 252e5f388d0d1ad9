import { documentNames, refusal } from '@printmarket/contract'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import type { FileReply } from '../../platform/http/endpoint.ts'
import { shopById } from './job.ts'
import { pdfReply } from './pdf-reply.ts'
import { shopLines } from './wording.ts'

const MOST_CATEGORIES = 8

/** A poster outlasts any setting, so it is made only for a page that strangers can open. */
export async function posterOf(ctx: Context, caller: Caller, origin: string): Promise<FileReply> {
  if (!caller.shopId) throw refusal('shop_required')
  const shop = await shopById(ctx.db, caller.shopId)
  if (!shop.isPublic) throw refusal('shop_not_public')
  const categories = await ctx.db
    .selectFrom('listings')
    .innerJoin('products', 'products.id', 'productId')
    .innerJoin('categories', 'categories.id', 'products.categoryId')
    .select(['categories.name', 'categories.sort'])
    .distinct()
    .where('shopId', '=', shop.id)
    .where('active', '=', true)
    .orderBy('categories.sort')
    .limit(MOST_CATEGORIES)
    .execute()
  const poster = {
    shopName: shop.shopName,
    prints: categories.map(({ name }) => name),
    link: `${origin}/shops/${shop.id}`,
    contact: shopLines(shop),
  }
  return pdfReply(ctx, caller.id, 'posterPdf', [poster], documentNames.poster)
}
