export { quoteData } from './personal-data.ts'
export {
  createQuote,
  findQuote,
  lockQuotes,
  markQuotesOrdered,
  type QuoteRow,
  readQuotes,
  statusOf,
  withdrawQuote,
} from './quotes.ts'
