import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { checkArtwork } from './attach.ts'
import { findArtwork, listArtworks, updateArtwork } from './library.ts'
import { uploadArtwork } from './upload-artwork.ts'

export const artworkEndpoints = [
  endpoint(routes.uploadArtwork, (ctx, { caller, upload }) => uploadArtwork(ctx, caller, upload)),
  endpoint(routes.listArtworks, (ctx, { caller, query }) => listArtworks(ctx.db, caller, query)),
  endpoint(routes.getArtwork, (ctx, { caller, id }) => findArtwork(ctx.db, caller, id)),
  endpoint(routes.renameArtwork, (ctx, { caller, id, body }) =>
    updateArtwork(ctx.db, caller, id, body),
  ),
  endpoint(routes.checkArtwork, (ctx, { caller, id, body }) => checkArtwork(ctx, caller, id, body)),
  endpoint(routes.saveArtwork, (ctx, { caller, id }) =>
    updateArtwork(ctx.db, caller, id, { inLibrary: true }),
  ),
  endpoint(routes.deleteArtwork, async (ctx, { caller, id }) => {
    await updateArtwork(ctx.db, caller, id, { inLibrary: false })
  }),
]
