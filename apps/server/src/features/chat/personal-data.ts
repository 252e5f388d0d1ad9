import { anyOf } from '../../platform/database/index.ts'
import { inBatches, type PersonalData } from '../../platform/personal-data.ts'

/** The other side of a shop's chat keeps their own words. A support thread is about its opener, and goes whole. */
export const chatData: PersonalData = {
  export: async (db, { id }) => ({
    messages: inBatches(
      await db
        .selectFrom('messages')
        .select('id')
        .where('senderId', '=', id)
        .orderBy('id')
        .execute(),
      (ids) =>
        db
          .selectFrom('messages')
          .select(['id', 'threadId', 'text', 'imageId', 'at'])
          .where('id', '=', anyOf(ids))
          .orderBy('id')
          .execute(),
    ),
  }),
  async erase(trx, { id }) {
    const cases = trx
      .selectFrom('threads')
      .select('id')
      .where('openerId', '=', id)
      .where('type', '=', 'support')
    const blank = trx.updateTable('messages').set({ text: '', imageId: null })
    await blank.where('senderId', '=', id).execute()
    await blank.where('threadId', 'in', cases).execute()
    await trx
      .updateTable('supportCredits')
      .set({ reason: '' })
      .where('threadId', 'in', cases)
      .execute()
    await trx.deleteFrom('reports').where('threadId', 'in', cases).execute()
    await trx.updateTable('threads').set({ status: 'closed' }).where('id', 'in', cases).execute()
    await trx.deleteFrom('chatImages').where('ownerId', '=', id).execute()
  },
}
