export const cart = { button_one: 'Cart, {{count}} item', button_other: 'Cart, {{count}} items' }
