import { routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import { DAY_MS } from '../../platform/time.ts'
import { addressBody, clientOf, newCustomer, newPerson, signIn } from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin, ctx, wait } = await startServer()

test('a first sign-in has no profile, and can do nothing but make one', async () => {
  const { idToken } = await clientOf(origin).call(routes.issueDemoIdToken, { body: { sub: 'new' } })
  const google = clientOf(origin, idToken)
  const { token, user } = await google.call(routes.createSession)
  expect(user).toBeNull()
  const person = clientOf(origin, token)
  await expect(person.call(routes.getCart)).rejects.toMatchObject({
    status: 401,
    code: 'profile_required',
  })

  const body = { role: 'customer', name: '  Asha Rao ', phone: '098765 43210' } as const
  const profile = await person.call(routes.createProfile, { body })
  expect(profile).toMatchObject({ name: 'Asha Rao', phone: '+919876543210', roles: ['customer'] })
  expect(await person.call(routes.createProfile, { body })).toEqual(profile)
  expect(await google.call(routes.getProfile)).toEqual(profile)
})

test.each([
  ['09876543210', '+919876543210'],
  ['+91 98765 43210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['9198765432', '+919198765432'],
])('the phone number %s is stored as %s', async (typed, stored) => {
  const person = await newPerson(origin, 'customer')
  expect(await person.call(routes.updateProfile, { body: { phone: typed } })).toMatchObject({
    phone: stored,
  })
})

test('the phone number 12345 is refused by name, and changes nothing', async () => {
  const person = await newPerson(origin, 'customer')
  await expect(
    person.call(routes.updateProfile, { body: { name: 'New', phone: '12345' } }),
  ).rejects.toMatchObject({
    status: 400,
    facts: { fields: { phone: expect.stringContaining('10-digit') } },
  })
  expect(await person.call(routes.getProfile)).toEqual(person.user)
})

test('a name is one visible line', async () => {
  const person = await newPerson(origin, 'customer')
  const rename = (name) => person.call(routes.updateProfile, { body: { name } })
  expect(await rename('\u202eAsha\n Rao')).toMatchObject({ name: 'Asha Rao' })
  await expect(rename('\u200b')).rejects.toMatchObject({ status: 400 })
})

test('an account can take the seller role too, but never the support role', async () => {
  const person = await newPerson(origin, 'customer')
  for (const role of ['seller', 'seller', 'customer'] as const)
    await person.call(routes.updateProfile, { body: { role } })
  for (const route of [routes.createProfile, routes.updateProfile]) {
    const response = await person.send(route, {
      body: { role: 'support', roles: ['support'], name: 'A', phone: '9876543210' },
    })
    expect(response.status).toBe(400)
  }
  expect((await person.call(routes.getProfile)).roles).toEqual(['customer', 'seller'])
})

test('signing out revokes that token and no other', async () => {
  const phone = await newPerson(origin, 'customer')
  const laptop = await signIn(origin, phone.sub)
  await expect(phone.call(routes.createSession)).rejects.toMatchObject({ status: 401 })
  await phone.call(routes.endSession)
  await expect(phone.call(routes.getProfile)).rejects.toMatchObject({ code: 'signed_out' })
  expect(await laptop.call(routes.getProfile)).toEqual(phone.user)
})

test('a token lasts 30 days from its last use, and is stored only as a hash', async () => {
  const person = await newPerson(origin, 'customer')
  expect(JSON.stringify(await ctx.db.selectFrom('sessions').selectAll().execute())).not.toContain(
    person.token,
  )
  for (const days of [29, 29]) {
    wait(days * DAY_MS)
    expect(await person.call(routes.getProfile)).toEqual(person.user)
  }
  wait(30 * DAY_MS)
  await expect(person.call(routes.getProfile)).rejects.toMatchObject({ code: 'signed_out' })
})

test('addresses are saved, changed and removed, with the PIN code however it is typed', async () => {
  const customer = await newCustomer(origin)
  const home = await customer.call(routes.createAddress, {
    body: addressBody.build({ postcode: '४४० ००१' }),
  })
  expect(home.postcode).toBe('440001')
  await customer.call(routes.updateAddress, { id: home.id, body: { label: 'Home' } })
  await customer.call(routes.deleteAddress, { id: customer.address.id })
  expect((await customer.call(routes.listAddresses)).items).toEqual([{ ...home, label: 'Home' }])
})
