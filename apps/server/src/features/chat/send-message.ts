import { type messageInput, refusal, type Phrase, phrase, type Side } from '@printmarket/contract'
import type { z } from 'zod'
import type { Context } from '../../context.ts'
import type { Caller } from '../../platform/caller.ts'
import { type Db, inTransaction, type Trx } from '../../platform/database/index.ts'
import { newId } from '../../platform/ids.ts'
import { notFound } from '../../platform/validation.ts'
import { notify } from '../notifications/index.ts'
import { tellSupport } from '../orders/index.ts'
import { createQuote } from '../quotes/index.ts'
import { announce, lockThread, sideOf, type ThreadRow } from './access.ts'
import { type Message, selectMessages, toMessage } from './read-messages.ts'

const PUSHED_LENGTH = 180

async function aspectOf(trx: Trx, caller: Caller, imageId: string): Promise<number> {
  return (
    await trx
      .selectFrom('chatImages')
      .select('aspect')
      .where('id', '=', imageId)
      .where('ownerId', '=', caller.id)
      .executeTakeFirstOrThrow(notFound)
  ).aspect
}

async function otherSideHasLeft(
  trx: Trx,
  { openerId, shopId }: ThreadRow,
  side: Side,
): Promise<boolean> {
  const other =
    side === 'responder'
      ? openerId
      : trx.selectFrom('shops').select('userId').where('id', '=', shopId)
  return (
    (await trx
      .selectFrom('deletions')
      .select('userId')
      .where('userId', '=', other)
      .executeTakeFirst()) !== undefined
  )
}

async function pushToOtherSide(
  ctx: Context,
  trx: Trx,
  sender: Caller,
  { id, shopId, openerId }: ThreadRow,
  side: Side,
  body: string | Phrase,
): Promise<void> {
  if (side === 'opener') {
    // Agents work from the inbox, and get no pushes.
    if (shopId)
      await notify(
        ctx,
        trx,
        { shopId },
        { title: sender.name, body, data: { screen: 'thread', id, as: 'seller' } },
      )
    return
  }
  const shop = shopId
    ? await trx.selectFrom('shops').select('shopName').where('id', '=', shopId).executeTakeFirst()
    : undefined
  await notify(
    ctx,
    trx,
    { userId: openerId },
    {
      title: shop?.shopName ?? phrase('pushes.support'),
      body,
      data: { screen: 'thread', id, as: 'customer' },
    },
  )
}

export function sendMessage(
  ctx: Context,
  db: Db,
  caller: Caller,
  threadId: string,
  { clientId, text, imageId, quote }: z.output<typeof messageInput>,
): Promise<Message> {
  return inTransaction(db, async (trx) => {
    const thread = await lockThread(trx, caller, threadId)
    const side = sideOf(caller, thread)
    if (!side) throw refusal('read_only_thread')
    const sentBefore = await selectMessages(trx)
      .where((eb) => eb.and({ senderId: caller.id, threadId, clientId }))
      .executeTakeFirst()
    if (sentBefore) return toMessage(sentBefore)

    if (await otherSideHasLeft(trx, thread, side)) throw refusal('account_gone')

    const imageAspect = imageId ? await aspectOf(trx, caller, imageId) : null
    const { shopId, openerId: customerId } = thread
    if (quote && (!shopId || shopId !== caller.shopId)) throw refusal('not_your_quote')
    const quoteId =
      quote && shopId ? await createQuote(ctx, trx, { shopId, customerId }, quote) : null
    const [seq, at] = [thread.lastSeq + 1, ctx.now()]
    const message = {
      id: newId(),
      threadId,
      seq,
      senderId: caller.id,
      side,
      clientId,
      text,
      imageId: imageId ?? null,
      quoteId,
      at,
    }
    await trx.insertInto('messages').values(message).execute()
    // A thread joins the back of support's queue with its first message, and again when one reopens it.
    const openedAt = thread.status === 'closed' || seq === 1 ? at : thread.openedAt
    await trx
      .updateTable('threads')
      .set({ lastSeq: seq, lastMessageAt: at, status: 'open', openedAt })
      .set(`${side}ReadSeq`, seq)
      .where('id', '=', threadId)
      .execute()

    await announce(trx, thread, { type: 'message', id: message.id })
    if (thread.shopId && thread.orderId) await tellSupport(trx, 'id', thread.orderId)
    const news = quote
      ? phrase('pushes.quote', quote)
      : text.slice(0, PUSHED_LENGTH).toWellFormed() || phrase('pushes.photo')
    await pushToOtherSide(ctx, trx, caller, thread, side, news)
    return toMessage({ ...message, imageAspect })
  })
}
