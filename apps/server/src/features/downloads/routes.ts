import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { downloadArtwork, pictureOfArtwork } from './download-artwork.ts'
import { downloadChatImage } from './download-chat-image.ts'
import { pictureOfProof } from './download-proof.ts'

const thumbnails = { front: 'thumbnailId', back: 'backThumbnailId' } as const
const previews = { front: 'previewId', back: 'backPreviewId' } as const

export const downloadEndpoints = [
  endpoint(routes.getProofThumbnail, (ctx, { caller, id, query }) =>
    pictureOfProof(ctx, caller, id, thumbnails[query.side]),
  ),
  endpoint(routes.getProofPreview, (ctx, { caller, id, query }) =>
    pictureOfProof(ctx, caller, id, previews[query.side]),
  ),
  endpoint(routes.getMessageImage, (ctx, { caller, id }) =>
    downloadChatImage(ctx, caller, id, 'id'),
  ),
  endpoint(routes.getMessageThumbnail, (ctx, { caller, id }) =>
    downloadChatImage(ctx, caller, id, 'thumbnailId'),
  ),
  endpoint(routes.getArtworkFile, (ctx, { caller, id }) => downloadArtwork(ctx, caller, id)),
  endpoint(routes.getArtworkThumbnail, (ctx, { caller, id, query }) =>
    pictureOfArtwork(ctx, caller, id, thumbnails[query.side]),
  ),
  endpoint(routes.getArtworkPreview, (ctx, { caller, id, query }) =>
    pictureOfArtwork(ctx, caller, id, previews[query.side]),
  ),
]
