import type { Cast } from './cast.ts'

export type State = {
  /** The role, then the screen, then its state. */
  name: string
  who: keyof Cast['people']
  /** As in apps/mobile/src/app, less its groups. */
  route: string
  /** The record that `[id]` stands for. */
  of?: (cast: Cast) => { id: string }
  /** Controls to press first, by their English names. */
  press?: (string | RegExp)[]
  /** A list to answer as empty, where everyone shares it and so no cast can empty it. */
  emptied?: string
}

type Row = [name: string, route: string, more?: Pick<State, 'of' | 'press' | 'emptied'>]

const rows: Record<State['who'], Row[]> = {
  visitor: [
    ['entry-sign-in', '/'],
    ['entry-accounts', '/', { press: ['Continue with Google'] }],
    ['entry-shop', '/shops/[id]', { of: (cast) => cast.shop }],
  ],
  stranger: [['entry-welcome', '/']],
  newCustomer: [
    ['customer-home-empty', '/'],
    ['customer-location-empty', '/location'],
    ['customer-category-empty', '/categories/[id]', { of: () => ({ id: 'visiting-cards' }) }],
    ['customer-product-empty', '/products/[id]', { of: () => ({ id: 'visiting-card' }) }],
    ['customer-cart-empty', '/cart'],
    ['customer-checkout-empty', '/checkout'],
    ['customer-orders-empty', '/orders'],
    ['customer-wallet-empty', '/wallet'],
    ['customer-design-empty', '/design'],
    ['customer-library-empty', '/library'],
    ['customer-subscription-free', '/subscription'],
    ['customer-chats-empty', '/chats'],
    ['customer-help-empty', '/help'],
    ['customer-addresses-empty', '/account/addresses'],
    ['customer-address-new', '/account/addresses/new'],
    ['customer-delete', '/account/delete'],
    ['customer-areas', '/location', { press: ['Choose an area'] }],
    ['customer-plans', '/subscription', { press: ['Upgrade'] }],
    ['customer-not-found', '/+not-found'],
  ],
  customer: [
    ['customer-home', '/'],
    ['customer-search', '/search'],
    ['customer-location', '/location'],
    ['customer-category', '/categories/[id]', { of: () => ({ id: 'visiting-cards' }) }],
    ['customer-product', '/products/[id]', { of: () => ({ id: 'visiting-card' }) }],
    ['customer-shop', '/shops/[id]', { of: (cast) => cast.shop }],
    ['customer-customise-cards', '/customise/[id]', { of: (cast) => cast.listings.cards }],
    ['customer-customise-books', '/customise/[id]', { of: (cast) => cast.listings.books }],
    ['customer-customise-banner', '/customise/[id]', { of: (cast) => cast.listings.banners }],
    ['customer-cart', '/cart'],
    ['customer-checkout', '/checkout'],
    ['customer-payment-due', '/payments/[id]', { of: (cast) => cast.payments.due }],
    ['customer-payment-paid', '/payments/[id]', { of: (cast) => cast.payments.paid }],
    ['customer-orders', '/orders'],
    ['customer-order-unpaid', '/orders/[id]', { of: (cast) => cast.orders.unpaid }],
    ['customer-order-proof', '/orders/[id]', { of: (cast) => cast.orders.proofed }],
    ['customer-order-delivered', '/orders/[id]', { of: (cast) => cast.orders.delivered }],
    ['customer-order-paid-late', '/orders/[id]', { of: (cast) => cast.orders.paidLate }],
    ['customer-wallet', '/wallet'],
    ['customer-design', '/design'],
    ['customer-design-history', '/designs/history/[id]', { of: (cast) => cast.designs.job }],
    ['customer-concept', '/designs/[id]', { of: (cast) => cast.designs.concept }],
    ['customer-library', '/library'],
    ['customer-subscription', '/subscription'],
    ['customer-chats', '/chats'],
    ['customer-chat', '/chats/[id]', { of: (cast) => cast.chats.order }],
    ['customer-chat-quote', '/chats/[id]', { of: (cast) => cast.chats.quote }],
    ['customer-help', '/help'],
    ['customer-account', '/account'],
    ['customer-profile', '/account/profile'],
    ['customer-addresses', '/account/addresses'],
    ['customer-address', '/account/addresses/[id]', { of: (cast) => cast.address }],
    ['customer-delete-blocked', '/account/delete'],
    [
      'customer-compare',
      '/customise/[id]',
      { of: (cast) => cast.listings.cards, press: ['Compare shops'] },
    ],
    [
      'customer-pick-artwork',
      '/customise/[id]',
      { of: (cast) => cast.listings.cards, press: ['From library'] },
    ],
    [
      'customer-file-check',
      '/customise/[id]',
      { of: (cast) => cast.listings.cards, press: ['From library', /^card/] },
    ],
    ['customer-cart-preview', '/cart', { press: [/^Preview/] }],
    ['customer-cart-remove', '/cart', { press: ['Remove Bill Book'] }],
    [
      'customer-order-cancel',
      '/orders/[id]',
      { of: (cast) => cast.orders.placed, press: ['Cancel order'] },
    ],
    [
      'customer-proof-changes',
      '/orders/[id]',
      { of: (cast) => cast.orders.proofed, press: ['Ask for changes'] },
    ],
    ['customer-top-up', '/wallet', { press: ['Top up'] }],
    ['customer-design-product', '/design', { press: [/Change$/] }],
    [
      'customer-concept-words',
      '/designs/[id]',
      { of: (cast) => cast.designs.concept, press: [/^Correct the words/] },
    ],
    [
      'customer-concept-picture',
      '/designs/[id]',
      { of: (cast) => cast.designs.concept, press: [/^Your logo or photo/] },
    ],
    [
      'customer-concept-match',
      '/designs/[id]',
      { of: (cast) => cast.designs.concept, press: [/^Make a matching/] },
    ],
    ['customer-library-item', '/library', { press: [/^Options for/] }],
    ['customer-plan-manage', '/subscription', { press: ['Manage plan'] }],
  ],
  shopless: [['seller-onboarding', '/seller/onboarding']],
  newSeller: [
    ['seller-onboarding-products', '/seller/onboarding'],
    ['seller-dashboard-empty', '/seller'],
    ['seller-orders-empty', '/seller/orders'],
    ['seller-listings-empty', '/seller/listings'],
    ['seller-chats-empty', '/seller/chats'],
    ['seller-earnings-empty', '/seller/earnings'],
    ['seller-payout-details', '/seller/earnings', { press: ['Add payout details'] }],
    ['seller-reviews-empty', '/seller/reviews'],
    ['seller-share-private', '/seller/share'],
  ],
  seller: [
    ['seller-dashboard', '/seller'],
    ['seller-orders', '/seller/orders'],
    ['seller-order-new', '/seller/orders/[id]', { of: (cast) => cast.orders.placed }],
    [
      'seller-order-reject',
      '/seller/orders/[id]',
      { of: (cast) => cast.orders.placed, press: ['Reject'] },
    ],
    ['seller-order-proof', '/seller/orders/[id]', { of: (cast) => cast.orders.proofed }],
    [
      'seller-order-send-proof',
      '/seller/orders/[id]',
      { of: (cast) => cast.orders.proofed, press: ['Send a new proof'] },
    ],
    ['seller-order-printing', '/seller/orders/[id]', { of: (cast) => cast.orders.printing }],
    ['seller-order-shipped', '/seller/orders/[id]', { of: (cast) => cast.orders.shipped }],
    ['seller-order-delivered', '/seller/orders/[id]', { of: (cast) => cast.orders.delivered }],
    ['seller-order-rejected', '/seller/orders/[id]', { of: (cast) => cast.orders.rejected }],
    ['seller-listings', '/seller/listings'],
    ['seller-listing-new', '/seller/listings/new'],
    ['seller-listing-rate-card', '/seller/listings/[id]', { of: (cast) => cast.listings.cards }],
    [
      'seller-listing-option',
      '/seller/listings/[id]',
      { of: (cast) => cast.listings.books, press: [/^Design.*for me/] },
    ],
    [
      'seller-listing-paste',
      '/seller/listings/[id]',
      { of: (cast) => cast.listings.books, press: ['Paste a table'] },
    ],
    ['seller-listing-by-area', '/seller/listings/[id]', { of: (cast) => cast.listings.banners }],
    ['seller-listing-by-piece', '/seller/listings/[id]', { of: (cast) => cast.listings.stickers }],
    ['seller-chats', '/seller/chats'],
    ['seller-chat', '/seller/chats/[id]', { of: (cast) => cast.chats.order }],
    [
      'seller-chat-quote',
      '/seller/chats/[id]',
      { of: (cast) => cast.chats.quote, press: ['Send a quote'] },
    ],
    ['seller-earnings', '/seller/earnings'],
    ['seller-reviews', '/seller/reviews'],
    ['seller-share', '/seller/share'],
    ['seller-settings', '/seller/shop'],
    ['seller-help', '/seller/help'],
    ['seller-account', '/seller/account'],
  ],
  agent: [
    ['support-inbox-empty', '/support', { emptied: '/support/threads' }],
    ['support-inbox', '/support'],
    ['support-case-late', '/support/[id]', { of: (cast) => cast.cases.late }],
    [
      'support-case-misprint',
      '/support/[id]',
      { of: (cast) => cast.cases.misprint, press: ['Order'] },
    ],
    [
      'support-case-paid-late',
      '/support/[id]',
      { of: (cast) => cast.cases.paidLate, press: ['Order'] },
    ],
    [
      'support-case-general',
      '/support/[id]',
      { of: (cast) => cast.cases.general, press: ['Details'] },
    ],
    [
      'support-case-credit',
      '/support/[id]',
      { of: (cast) => cast.cases.misprint, press: ['Credit wallet'] },
    ],
    ['support-account', '/support/account'],
  ],
}

/** Every screen, in each state worth looking at. The screenshots and the accessibility test both walk it. */
export const states: State[] = Object.entries(rows).flatMap(([who, own]) =>
  own.map(([name, route, more]) => ({ name, who: who as State['who'], route, ...more })),
)

export function pathOf({ route, of }: State, cast: Cast): string {
  return route.replace('[id]', of?.(cast).id ?? '')
}
