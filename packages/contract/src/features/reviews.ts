import { z } from 'zod'
import { freeText, id, instant } from '../fields.ts'
import { pageOf, pageQuery } from '../paging.ts'
import type { Route } from '../route.ts'

export const REVIEW_LENGTH = 1000

export const reviewInput = z.object({
  rating: z.int().min(1).max(5),
  text: freeText(REVIEW_LENGTH).optional(),
})

const review = reviewInput.required().extend({ id, firstName: z.string(), at: instant })
export type Review = z.input<typeof review>

export const reviewRoutes = {
  reviewOrder: {
    method: 'POST',
    path: '/orders/:id/review',
    summary: 'Rate one’s own delivered order, once',
    access: 'account',
    body: reviewInput,
    reply: review,
  },
  getOrderReview: {
    method: 'GET',
    path: '/orders/:id/review',
    summary: 'Read an order’s review, which is null until there is one',
    access: 'account',
    reply: z.object({ review: review.nullable() }),
  },
  listSellerReviews: {
    method: 'GET',
    path: '/sellers/:id/reviews',
    summary: 'List a shop’s reviews, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(review),
  },
  listPublicShopReviews: {
    method: 'GET',
    path: '/shops/:id/reviews',
    summary: 'List a public shop’s reviews, newest first',
    access: 'public',
    query: pageQuery,
    reply: pageOf(review),
  },
  listOwnShopReviews: {
    method: 'GET',
    path: '/shop/reviews',
    summary: 'List one’s own shop’s reviews with their orders, newest first',
    access: 'account',
    query: pageQuery,
    reply: pageOf(review.extend({ orderId: id, orderNumber: z.string() })),
  },
} as const satisfies Record<string, Route>
