import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { findJob } from './job.ts'
import { posterOf } from './poster.ts'
import { pressSheetOf, printFileOfJob } from './press-files.ts'
import { receiptOf } from './receipt.ts'
import { ticketOf } from './ticket.ts'

export const documentEndpoints = [
  endpoint(routes.getPrintFile, async (ctx, { caller, id, query }) =>
    printFileOfJob(ctx, await findJob(ctx.db, caller, id, query.itemId), query.side),
  ),
  endpoint(routes.getPressSheet, async (ctx, { caller, id, query }) =>
    pressSheetOf(ctx, await findJob(ctx.db, caller, id, query.itemId), query),
  ),
  endpoint(routes.getTicket, async (ctx, { caller, id, query }) =>
    ticketOf(ctx, await findJob(ctx.db, caller, id, query.itemId)),
  ),
  endpoint(routes.getReceipt, (ctx, { caller, id }) => receiptOf(ctx, caller, id)),
  endpoint(routes.getPoster, (ctx, { caller, origin }) => posterOf(ctx, caller, origin)),
]
