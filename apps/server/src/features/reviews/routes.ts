import { routes } from '@printmarket/contract'
import { ownShopId } from '../../platform/caller.ts'
import { endpoint } from '../../platform/http/endpoint.ts'
import { findOrderReview, listReviews, listShownReviews } from './read-reviews.ts'
import { reviewOrder } from './review-order.ts'

export const reviewEndpoints = [
  endpoint(routes.reviewOrder, (ctx, { caller, id, body }) => reviewOrder(ctx, caller, id, body)),
  endpoint(routes.getOrderReview, async ({ db }, { caller, id }) => ({
    review: await findOrderReview(db, caller, id),
  })),
  endpoint(routes.listSellerReviews, ({ db }, { caller, id, query }) =>
    listShownReviews(db, caller, id, query),
  ),
  endpoint(routes.listPublicShopReviews, ({ db }, { id, query }) =>
    listShownReviews(db, null, id, query),
  ),
  endpoint(routes.listOwnShopReviews, ({ db }, { caller, query }) =>
    listReviews(db, ownShopId(caller), query),
  ),
]
