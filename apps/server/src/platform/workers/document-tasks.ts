import { posterPdf, receiptPdf, ticketPdf } from '@printmarket/print/documents'
import { imposePdf, joinSides } from '@printmarket/print/press'

export const documentTasks = { imposePdf, joinSides, ticketPdf, receiptPdf, posterPdf }
