import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { deleteAccount, previewDeletion } from './delete-account.ts'
import { exportData } from './export-data.ts'

export const deletionEndpoints = [
  endpoint(routes.previewDeletion, (ctx, { caller }) => previewDeletion(ctx.db, caller)),
  endpoint(routes.deleteAccount, (ctx, { caller }) => deleteAccount(ctx, caller)),
  endpoint(routes.exportData, (ctx, { caller }) => exportData(ctx, caller)),
]
