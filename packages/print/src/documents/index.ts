export { posterPdf } from './poster.ts'
export { type Receipt, receiptPdf } from './receipt.ts'
export type { Party } from './stationery.ts'
export { type Ticket, ticketPdf } from './ticket.ts'
