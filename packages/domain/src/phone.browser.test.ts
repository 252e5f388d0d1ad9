import { expect, test } from 'vitest'
import * as browser from './phone.browser.ts'
import { formatPhone, parsePhone } from './phone.ts'

test.each([
  '98765 43210',
  '098765-43210',
  '91 98765 43210',
  '(+91) 98765 43210',
  '0091 9876543210',
  '9198765432',
  '९८७६५ ४३२१०',
  '(022) 2345 6789',
  '+44 20 7946 0958',
  '00971 50 123 4567',
  '98765 4321',
  '+91 98765 432101',
  'call me',
])('the browser reads "%s" as the server does', (typed) => {
  expect(browser.parsePhone(typed)).toBe(parsePhone(typed))
})

test('and writes a mobile number as the server does', () => {
  expect(browser.formatPhone('+919876543210')).toBe(formatPhone('+919876543210'))
})
