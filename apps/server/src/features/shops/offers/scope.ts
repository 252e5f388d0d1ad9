/** What a customer is looking at: every shop, or those that print a category or a product. */
export type Scope = 'all' | `category:${string}` | `product:${string}`
