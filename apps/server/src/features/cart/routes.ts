import { routes } from '@printmarket/contract'
import { endpoint } from '../../platform/http/endpoint.ts'
import { addCartItem, addQuoteToCart, removeCartItem, updateCartItem } from './edit-cart.ts'
import { readCart } from './read-cart.ts'

export const cartEndpoints = [
  endpoint(routes.getCart, async (ctx, { caller }) => ({ groups: await readCart(ctx, caller) })),
  endpoint(routes.addCartItem, (ctx, { caller, body }) => addCartItem(ctx, caller, body)),
  endpoint(routes.addQuoteToCart, (ctx, { caller, id }) => addQuoteToCart(ctx, caller, id)),
  endpoint(routes.updateCartItem, (ctx, { caller, id, body }) =>
    updateCartItem(ctx, caller, id, body),
  ),
  endpoint(routes.removeCartItem, (ctx, { caller, id }) => removeCartItem(ctx, caller, id)),
]
