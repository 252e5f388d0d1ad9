import type { RefusalCode } from '../refusals.ts'
import { findings } from './findings.ts'
import { priceProblems } from './price-problems.ts'

const refusals = {
  invalid_input: 'Please check: {{summary}}',
  bad_request: 'The request could not be read: {{detail}}',
  signed_out: 'Please sign in again.',
  profile_required: 'Finish setting up your account first.',
  account_suspended: 'This account has been suspended. Please contact the marketplace.',
  not_found: 'We could not find that.',
  seller_role_required: 'Switch to selling before you set up a shop.',
  shop_required: 'Set up your shop first.',
  shop_suspended: 'This shop has been suspended. Please write to support.',
  shop_exists: 'You already have a shop. Change it in Shop settings.',
  shop_not_public:
    'Make your shop’s page public first, so that anyone who scans the poster can open it.',
  too_many_addresses: 'You can keep {{limit}} addresses. Remove one first.',
  too_many_listings: 'A shop can have {{limit}} listings. Remove one first.',
  cart_full: 'A cart holds {{limit}} items. Order or remove some first.',
  own_shop: 'This is your own shop, so you cannot order from it or chat with it.',
  unavailable: 'An item is no longer available as you chose it. Remove it or choose again.',
  cart_changed:
    'These items are no longer in your cart. Check Orders: you may have placed them already.',
  delivery_not_offered: '{{shopName}} does not offer that delivery method.',
  offline_not_accepted: '{{shopName}} does not take offline payment.',
  out_of_range:
    '{{shopName}} delivers within {{radiusKm}} km, and this address is {{distanceM, distance}} away.',
  price_changed: 'The total is now {{total, rupees}}. Nothing was charged.',
  insufficient_balance: 'Your wallet has insufficient balance: it is {{shortfall, rupees}} short.',
  online_payment_off: 'Online payment is not available here.',
  top_up_off: 'Wallet top-ups are not available here.',
  payment_too_small: 'Online payment starts at {{minimum, rupees}}. Choose another way to pay.',
  idempotency_key_reused: 'That Idempotency-Key was already used for a different request.',
  not_your_move: 'You cannot make that change to this order.',
  stale_status: 'This order has changed, and that step is no longer possible.',
  payment_due: 'Mark the payment as received before you mark the order delivered.',
  not_delivered: 'You can rate an order once you have received it.',
  already_reviewed: 'You have already rated this order.',
  proof_open: 'A proof is still open. Printing can start once the customer has approved it.',
  proof_too_late: 'Proofs are for an order that has been accepted and is not yet printing.',
  proof_outdated: 'This proof has already been answered, replaced or withdrawn.',
  too_many_proofs: 'An item can have {{limit}} proofs. Please write to support.',
  quote_closed: 'This quote has already been ordered, has expired or has been withdrawn.',
  not_your_quote: 'A shop sends and withdraws a quote, and its customer orders it.',
  no_print_file: 'This item has no file to print yet. Send the customer a proof.',
  too_many_sheets: 'One press file holds up to {{limit, count}} pages. Download it in parts.',
  file_too_large: 'This file is over {{limitMb}} MB. Export it at a smaller size and try again.',
  file_empty: 'This file is empty. Save it again and upload the new copy.',
  file_wrong_type: 'Artwork must be a PDF, PNG or JPG file. Export it as one of those.',
  file_heic: 'This is a HEIC photo. Save or share it as a JPG, then upload that.',
  file_locked: 'This PDF needs a password. Save a copy without one and upload that.',
  file_damaged: 'This file is damaged or incomplete. Save it again and upload the new copy.',
  file_too_complex:
    'This file is too heavy to open. Flatten it or lower its resolution, then try again.',
  file_too_many_pixels:
    'This picture has over {{limitMegapixels}} megapixels. Export it at a lower resolution and try again.',
  file_too_many_pages:
    'This PDF has over {{limit, count}} pages. Save only the pages to print, and upload those.',
  image_wrong_type: 'A chat can carry a PNG or JPG picture, and this file is neither.',
  insufficient_credits:
    'You do not have enough credits: this takes {{needed}}, and you have {{creditsLeft}}.',
  unsupported_script:
    'We cannot print these letters yet: {{letters}}. Use English or an Indian script.',
  design_does_not_fit:
    'There are too many words to fit at a readable size. Shorten the $t(contract:designWords.{{field}}), or pick a larger product.',
  bad_picture: 'A logo or photo must be a PNG or JPG that you have uploaded.',
  change_not_understood:
    'We did not understand that change. Try “make it navy and gold”, “bigger name” or “add phone 98765 43210”.',
  change_has_no_effect:
    'That would leave the design as it is. For a QR code, it needs a phone, website or UPI id first.',
  design_failed: 'The design could not be made. No credits were used, so please try again.',
  design_timed_out: 'The design took too long. No credits were used, so please try again.',
  support_role_required: 'Only support agents can do that.',
  read_only_thread: 'You can read this chat, but not write in it.',
  own_case: 'This concerns your own wallet, order or shop. Leave it to another agent.',
  account_gone: 'This person has deleted their account.',
  daily_credit_cap: 'You can credit {{left, rupees}} more in this 24 hours.',
  earnings_too_low:
    'The shop has {{chargeable, rupees}} of unpaid earnings on this order to charge.',
  active_orders:
    'Your account cannot be deleted while an order is active or you owe its refund: {{list}}.',
  too_many_requests: 'That was too many requests at once. Wait a minute, then try again.',
  upload_quota: 'You can upload {{limitMb, count}} MB in a day. Please try again tomorrow.',
  try_again: 'We could not do that just now. Please try again.',
  server_fault: 'Something went wrong on our side. Please try again.',
} satisfies Record<RefusalCode, string>

/** What is wrong with one field, said beside it. */
const problems = {
  required: 'Fill this in.',
  wrong_type: 'This must be of type {{expected}}.',
  whole_number: 'Enter a whole number.',
  at_least: 'Enter at least {{limit, count}}.',
  at_most: 'Enter at most {{limit, count}}.',
  too_long: 'Use at most {{limit, count}} characters.',
  too_few: 'Choose at least {{limit}}.',
  too_many: 'Use at most {{limit}}.',
  one_of: 'Choose one of: {{values}}.',
  invalid: 'This is not valid.',
  unprintable: 'Remove the characters that cannot be shown.',
  repeated: 'This is already in the list.',
  number: 'Enter a number, such as 100.',
  rupees: 'Enter an amount in rupees, such as 250 or 1.80.',
  amount_at_least: 'Enter at least {{limit, rupees}}.',
  amount_at_most: 'Enter at most {{limit, rupees}}.',
  phone: 'Enter a 10-digit phone number, such as 98765 43210.',
  postcode: 'Enter a 6-digit PIN code.',
  gstin: 'Enter a 15-character GSTIN, such as 29AAGCB7383J1Z4.',
  upi_id: 'Enter a UPI id, such as name@okbank.',
  ifsc: 'Enter an 11-character IFSC, such as SBIN0001234.',
  account_number: 'Enter an account number of 9 to 18 digits.',
  time_of_day: 'Enter a time, such as 9:30 am.',
  month: 'Enter a month, such as 2027-01.',
  both_coordinates: 'Give both lat and lng, or neither.',
  ...priceProblems,
  page_number: 'Choose a page from 1 to {{limit, count}}.',
  unknown_product: 'Choose a product from the catalogue.',
  back_of_one_side: 'This item is printed on one side, so it takes no artwork for the back.',
  needs_name: 'This design still shows a placeholder. Add your business name to it first.',
  other_product: 'This design is for another kind of product. Open it and make a matching one.',
  higher_plan: 'Buy the higher plan to move up to it.',
  thread_subject: 'Name the order or the shop that this chat is about.',
  frame: 'Send JSON frames of type auth or ping, with auth first.',
  reason: 'Give a reason.',
  changes: 'Say what should change.',
  proof_does_not_suit:
    'The approved design can be used again only at the same shop, size and sides.',
  fixed_by_quote: 'The quote fixes this. Ask the shop for a new one.',
  expires_after_ready: 'A quote must expire by its ready date.',
  cursor: 'Use the nextCursor of an earlier page of this list.',
}

const pushes = {
  order: 'Order {{number}}',
  status: {
    placed: 'New order from {{customerName}} for {{total, rupees}}.',
    accepted: '{{shopName}} has accepted your order.',
    printing: '{{shopName}} is printing your order.',
    ready: 'Your order is printed and ready to send.',
    shipped: 'Your order is on its way.',
    delivered: 'Your order has been delivered.',
    rejected: '{{shopName}} could not take your order.',
    cancelled: 'This order has been cancelled.',
  },
  collect: {
    ready: 'Your order is ready to collect from {{shopName}}.',
    delivered: 'You have collected your order.',
  },
  proof: {
    sent: '{{shopName}} has sent a proof. Printing waits for your approval.',
    approved: '{{customerName}} has approved the proof.',
    changes_requested: '{{customerName}} has asked for changes to the proof.',
    withdrawn: '{{shopName}} has withdrawn its proof.',
  },
  quote: 'Sent a quote for {{total, rupees}}',
  wallet: 'Money in your wallet',
  refund: '{{amount, rupees}} has been refunded to your wallet.',
  wrongAmount:
    'We received {{amount, rupees}}, which is not the amount that was due, so it is in your wallet.',
  late: 'Your payment of {{amount, rupees}} came too late, so it is in your wallet.',
  credit: 'Support has added {{amount, rupees}} to your wallet.',
  earnings: 'Your earnings',
  charged:
    'Support has credited {{amount, rupees}} to the customer of {{number}}, out of your earnings.',
  payout: '{{amount, rupees}} has been sent to you. Its reference is {{reference}}.',
  support: 'Support',
  photo: 'Sent a photo',
}

const designWords = {
  business: 'business name',
  person: 'person’s name',
  title: 'job title',
  trade: 'line of business',
  tagline: 'tagline',
  offer: 'offer',
  dates: 'dates',
  goods: 'list of goods',
  phones: 'phone numbers',
  email: 'email',
  site: 'website',
  address: 'address',
  gstin: 'GSTIN',
  upiId: 'UPI id',
  qr: 'QR code',
}

const units = { km: 'km', mm: 'mm', in: 'in', ft: 'ft' }

export const en = { refusals, problems, findings, pushes, designWords, units }
