import { test } from '@jest/globals'
import { newCustomer } from '@printmarket/server/testing'
import { launchAs, origin, see, tap } from '@/testing/phone'

test('choosing Hindi rewords the screen that is showing, and the catalogue and counts behind it', async () => {
  await launchAs(await newCustomer(origin), '/account')
  await tap('हिन्दी', 'radio')
  await see('साइन आउट')
  await tap('होम', 'tab')
  await see('विज़िटिंग कार्ड')
  await tap('कार्ट, 0 आइटम')
  await see('आपका कार्ट खाली है')
})
