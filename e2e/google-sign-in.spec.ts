import { expect, test } from '@playwright/test'
import { routes } from '@printmarket/contract'
import { clientOf, newCustomer } from '@printmarket/server/testing'
import { origin } from './people.ts'

test.use({ serviceWorkers: 'block' })

/** Stands in for Google's script, with the two calls that the button's library makes of it. */
const googleScript = (credential) => `
  let settings
  window.google = { accounts: { id: {
    initialize: (given) => { settings = given },
    renderButton(holder) {
      const button = document.createElement('button')
      button.textContent = 'Google for ' + settings.client_id
      button.onclick = () => settings.callback({ credential: '${credential}' })
      holder.replaceChildren(button)
    },
  } } }`

test('in production Google’s button signs a person in, also after its script has failed to load', async ({
  page,
}) => {
  const { sub } = await newCustomer(origin, { name: 'Gita Nair' })
  const { idToken } = await clientOf(origin).call(routes.issueDemoIdToken, { body: { sub } })
  const google = { webClientId: 'our-client', iosClientId: null }
  await page.route('**/api/v1/config', (route) =>
    route.fulfill({ json: { mode: 'production', google, onlinePayments: false, topUps: false } }),
  )
  let reachable = false
  await page.route('https://accounts.google.com/**', (route) =>
    reachable
      ? route.fulfill({ contentType: 'text/javascript', body: googleScript(idToken) })
      : route.abort(),
  )
  await page.goto('/')
  await expect(page.getByRole('alert')).toHaveText(
    'Google could not sign you in. Please try again.',
  )

  reachable = true
  await page.getByRole('button', { name: 'Continue with Google' }).click()
  await page.getByRole('button', { name: 'Google for our-client' }).click()
  await expect(page.getByRole('heading', { name: 'Namaste, Gita' })).toBeVisible()
})
