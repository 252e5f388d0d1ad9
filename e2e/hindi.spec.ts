import { expect, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { newCustomer, newSeller, topUp } from '@printmarket/server/testing'
import { installed } from './device.ts'
import { button, openAs, origin, shown } from './people.ts'

test.describe('on a Hindi device', () => {
  test.use({ locale: 'hi-IN' })

  test('a customer orders, is refused in Hindi, and switches to English and back', async ({
    page,
    context,
  }) => {
    const seller = await newSeller(origin, {
      shop: { deliveryMethods: ['transport'] },
      listing: { minQty: 120 },
    })
    const customer = await newCustomer(origin)
    await topUp(customer, 5000)
    await openAs(page, customer)
    await expect(button(page, 'विज़िटिंग कार्ड')).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'hi-IN')

    await page.goto(`/customise/${seller.listing.id}`)
    await button(page, 'कार्ट में डालें').click()
    await button(page, 'चेकआउट करें').click()
    await page.getByRole('radio', { name: /वॉलेट/ }).click()
    await button(page, 'ऑर्डर करें').click()
    await expect(page.getByRole('alert')).toContainText('पूरा बैलेंस नहीं है: ₹70.00 कम हैं')
    await page.getByRole('radio', { name: /ऑफ़लाइन/ }).click()
    await button(page, 'ऑर्डर करें').click()
    await page.waitForURL(/\/orders\/.+/)
    const [order] = (await customer.call(routes.listOrders)).items
    const month = (locale: string) =>
      new Date(order?.createdAt ?? '').toLocaleDateString(locale, {
        month: 'short',
        timeZone: 'Asia/Kolkata',
      })

    const tab = (name: string) => page.getByRole('tab', { name }).click()
    await page.goto('/orders')
    await expect(shown(page, /× विज़िटिंग कार्ड/)).toBeVisible()
    await expect(shown(page, month('hi-IN')).first()).toBeVisible()
    await tab('अकाउंट')
    await page.getByRole('radio', { name: 'English' }).click()
    await expect(shown(page, 'model-translated')).toBeVisible()
    await expect(page).toHaveURL(/\/account$/)
    await tab('Orders')
    await expect(shown(page, /× Visiting Card/)).toBeVisible()
    await expect(shown(page, month('en-IN')).first()).toBeVisible()
    await expect(shown(page, /\p{Script=Devanagari}/u)).toHaveCount(0)

    await installed(page)
    await page.reload()
    await tab('Account')
    await context.setOffline(true)
    await page.getByRole('radio', { name: 'हिन्दी' }).click()
    await expect(button(page, 'साइन आउट')).toBeVisible()
    await page.reload()
    await expect(button(page, 'साइन आउट')).toBeVisible()
  })
})

test('Hindi can be chosen before signing in, and a reload never shows English first', async ({
  page,
}) => {
  await page.goto('/')
  await page.getByRole('radio', { name: 'हिन्दी' }).click()
  await expect(button(page, 'Google से जारी रखें')).toBeVisible()

  await page.addInitScript(() =>
    new MutationObserver(() => {
      const text = document.querySelector('#root')?.textContent ?? ''
      if (/Good printing|accounts\./.test(text)) sessionStorage.setItem('flashed', text)
    }).observe(document, { childList: true, subtree: true }),
  )
  await page.reload()
  await expect(button(page, 'Google से जारी रखें')).toBeVisible()
  expect(await page.evaluate(() => sessionStorage.getItem('flashed'))).toBeNull()
})
