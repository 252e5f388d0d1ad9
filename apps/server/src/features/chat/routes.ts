import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { withdrawQuote } from '../quotes/index.ts'
import { findThread } from './access.ts'
import { countUnread, listThreads } from './list-threads.ts'
import { openThread } from './open-thread.ts'
import { listMessages } from './read-messages.ts'
import { readQuote } from './read-quote.ts'
import { report } from './report.ts'
import { sendMessage } from './send-message.ts'
import { markRead } from './thread-state.ts'
import { uploadChatImage } from './upload-image.ts'
import { describeThread } from './views.ts'

export const chatEndpoints = [
  endpoint(routes.openThread, async (ctx, { caller, body }) =>
    describeThread(ctx.db, caller, await openThread(ctx, ctx.db, caller, body)),
  ),
  endpoint(routes.listThreads, ({ db }, { caller, query }) => listThreads(db, caller, query)),
  endpoint(routes.countUnread, ({ db }, { caller }) => countUnread(db, caller)),
  endpoint(routes.getThread, async ({ db }, { caller, id }) =>
    describeThread(db, caller, await findThread(db, caller, id)),
  ),
  endpoint(routes.listMessages, ({ db }, { caller, id, query }) =>
    listMessages(db, caller, id, query),
  ),
  endpoint(routes.sendMessage, (ctx, { caller, id, body }) =>
    sendMessage(ctx, ctx.db, caller, id, body),
  ),
  endpoint(routes.markRead, (ctx, { caller, id, body }) => markRead(ctx, caller, id, body.seq)),
  endpoint(routes.uploadChatImage, (ctx, { caller, upload }) =>
    uploadChatImage(ctx, caller, upload),
  ),
  endpoint(routes.getQuote, (ctx, { caller, id }) => readQuote(ctx, caller, id)),
  endpoint(routes.withdrawQuote, (ctx, { caller, id }) => withdrawQuote(ctx, caller, id)),
  endpoint(routes.report, (ctx, { caller, body }) => report(ctx, caller, body)),
]
