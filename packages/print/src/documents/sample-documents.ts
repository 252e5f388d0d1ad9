import type { Words } from '../brief/brief.ts'
import type { Poster } from './poster.ts'
import type { Receipt } from './receipt.ts'
import type { Ticket } from './ticket.ts'

/** An invented order in the script of some sample words, for tests and the benchmark. */
export function sampleDocuments({
  business = '',
  person = '',
  tagline = '',
  address = '',
}: Words): {
  ticket: Ticket
  receipt: Receipt
  poster: Poster
} {
  const shop = { name: business, lines: [address, '+91 80 2345 6789'] }
  const customer = { name: person, lines: [`14, ${address}`, '+91 98765 43210'] }
  return {
    ticket: {
      number: 'PM-1042',
      subtitle: 'Item 1 of 1 · Ordered 7 Jan 2027',
      due: 'Sat, 9 Jan',
      product: 'Visiting Card',
      quantity: '500',
      facts: [
        { label: 'Paper', value: '350 gsm' },
        { label: 'Press', value: '24 sheets, 21 up on 12 × 18 in' },
      ],
      file: { heading: 'The customer’s artwork', names: [`${business}.pdf`], thumbnails: [] },
      notes: `${tagline} ₹499\n${address}`,
      findings: [
        {
          label: 'Very small text',
          value: `“${tagline}” will print at 4 pt, which is hard to read.`,
        },
      ],
      payment: { label: 'Amount to collect', value: '₹585.00', detail: '' },
      label: { heading: 'Deliver to', to: customer, from: shop },
    },
    receipt: {
      title: 'Receipt',
      number: 'PM-1042',
      date: '7 Jan 2027',
      shop,
      customer,
      lines: [
        { name: 'Visiting Card', detail: `Paper: ${tagline}`, qty: '500', amount: '₹500.00' },
      ],
      charges: [{ label: 'Courier', amount: '₹85.00' }],
      total: { label: 'Total', amount: '₹585.00' },
      settlement: [{ label: 'Paid', amount: '₹585.00' }],
      standing: { stamp: 'Paid', detail: 'Paid online.', isPaid: true },
      issued: '9 Jan 2027, 4:30 pm',
    },
    poster: {
      shopName: business,
      prints: ['Visiting Cards', 'Bill Books', 'Banners'],
      link: 'https://print.example/shops/0199c5a2-7b1e-7c3d-9f40-5a6b7c8d9e0f',
      contact: shop.lines,
    },
  }
}
