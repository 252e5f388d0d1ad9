import { expect, test } from 'vitest'
import { parseAccountNumber, parseGstin, parseIfsc, parseUpiId, upiLink } from './business-ids.ts'

test.each([
  [parseGstin, ' gstin: 29 aagcb7383j 1z4', '29AAGCB7383J1Z4'],
  [parseGstin, '29AAGCB7388J1Z4', null],
  [parseIfsc, 'sbinO001234', 'SBIN0001234'],
  [parseIfsc, 'SBIN1001234', null],
  [parseAccountNumber, '0012-3456 ७८९०', '001234567890'],
  [parseAccountNumber, '1234', null],
  [parseUpiId, ' Ganesh.Printers @OKSBI ', 'ganesh.printers@oksbi'],
  [parseUpiId, 'ganesh@gmail.com', null],
  [parseUpiId, 'ab@upi&am=1', null],
])('an id is read as people type it, or not at all (case %#)', (parse, typed, id) => {
  expect(parse(typed)).toBe(id)
})

test('a UPI link has the amount in rupees, and a shop’s name cannot change it', () => {
  const link = new URL(upiLink({ upiId: 'shop@upi', name: 'A&am=1 Prints' }, 450_005, 'PM-10001'))
  expect([...link.searchParams]).toEqual([
    ['pa', 'shop@upi'],
    ['pn', 'A&am=1 Prints'],
    ['am', '4500.05'],
    ['cu', 'INR'],
    ['tn', 'PM-10001'],
  ])
})
