import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { downloadArtwork, pictureOfArtwork } from './download-artwork.ts'
import { downloadChatImage } from './download-chat-image.ts'
import { pictureOfProof } from './download-proof.ts'

export const downloadEndpoints = [
  endpoint(routes.getProofPreview, (ctx, { caller, id, query }) =>
    pictureOfProof(ctx, caller, id, query.side),
  ),
  endpoint(routes.getMessageImage, (ctx, { caller, id }) =>
    downloadChatImage(ctx, caller, id, 'id'),
  ),
  endpoint(routes.getMessageThumbnail, (ctx, { caller, id }) =>
    downloadChatImage(ctx, caller, id, 'thumbnailId'),
  ),
  endpoint(routes.getArtworkFile, (ctx, { caller, id }) => downloadArtwork(ctx, caller, id)),
  endpoint(routes.getArtworkThumbnail, (ctx, { caller, id, query }) =>
    pictureOfArtwork(ctx, caller, id, query.side === 'back' ? 'backThumbnailId' : 'thumbnailId'),
  ),
  endpoint(routes.getArtworkPreview, (ctx, { caller, id, query }) =>
    pictureOfArtwork(ctx, caller, id, query.side === 'back' ? 'backPreviewId' : 'previewId'),
  ),
]
