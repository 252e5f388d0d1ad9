import { randomUUID } from 'node:crypto'
import { printFilesOf, routes } from '@printmarket/contract'
import { expect, test } from 'vitest'
import {
  cardPdf,
  move,
  newCustomer,
  newSeller,
  placeOrder,
  sendProof,
  upload,
} from '../../testing/index.ts'
import { startServer } from '../../testing/server.ts'

const { origin } = await startServer()
const [customer, seller] = [await newCustomer(origin), await newSeller(origin)]
const { id: artworkId } = await upload(customer, await cardPdf())
const { id: nextProofFile } = await upload(seller, await cardPdf({ pages: 2 }))

const accepted = async () =>
  move(seller, await placeOrder(customer, seller, 'offline', 500, { artworkId }), 'accepted')
const sendNext = ({ id, items }) =>
  seller.call(routes.sendProof, {
    id,
    body: { itemId: items[0].id, artworkId: nextProofFile },
    idempotencyKey: randomUUID(),
  })

/** Starts the requests together, a different one first in each round, and gives each one's outcome. */
async function race(round, requests) {
  const entries = Object.entries(requests)
  const turned = entries.map((_, place) => entries[(place + round) % entries.length])
  const outcomes = turned.map(async ([name, send]) => [
    name,
    await send().then(
      () => 'ok',
      (error) => error.code,
    ),
  ])
  return Object.fromEntries(await Promise.all(outcomes))
}

async function standing(order) {
  const { status, proofs, proofWaitsOn, items } = await seller.call(routes.getOrder, order)
  return {
    status,
    proofWaitsOn,
    proofs: proofs.map((proof) => proof.status),
    toPrint: printFilesOf(items[0])[0].id,
  }
}

const rounds = [0, 1, 2, 3, 4, 5]

test.each(rounds)(
  'of an approval and a withdrawal one wins, and decides what prints (%i)',
  async (round) => {
    const order = await accepted()
    const proof = await sendProof(seller, order)
    const { approve, withdraw, print } = await race(round, {
      approve: () => customer.call(routes.approveProof, proof),
      withdraw: () => seller.call(routes.withdrawProof, proof),
      print: () => move(seller, order, 'printing'),
    })
    const [won, lost] = approve === 'ok' ? [approve, withdraw] : [withdraw, approve]
    expect(won).toBe('ok')
    expect(['proof_outdated', 'proof_too_late']).toContain(lost)
    expect(['ok', 'proof_open']).toContain(print)
    expect(await standing(order)).toEqual({
      status: print === 'ok' ? 'printing' : 'accepted',
      proofWaitsOn: null,
      proofs: [approve === 'ok' ? 'approved' : 'withdrawn'],
      toPrint: approve === 'ok' ? proof.artworkId : artworkId,
    })
  },
)

test.each(rounds)('printing never starts under a proof that is being sent (%i)', async (round) => {
  const order = await accepted()
  const outcomes = await race(round, {
    send: () => sendNext(order),
    print: () => move(seller, order, 'printing'),
  })
  expect([
    { send: 'ok', print: 'proof_open', status: 'accepted', proofs: ['sent'] },
    { send: 'proof_too_late', print: 'ok', status: 'printing', proofs: [] },
  ]).toContainEqual({
    ...outcomes,
    ...(await standing(order).then(({ status, proofs }) => ({ status, proofs }))),
  })
})

test.each(rounds)('an approval never falls on the proof that crosses it (%i)', async (round) => {
  const order = await accepted()
  const proof = await sendProof(seller, order)
  const { approve, ...sends } = await race(round, {
    approve: () => customer.call(routes.approveProof, proof),
    second: () => sendNext(order),
    third: () => sendNext(order),
  })
  expect(sends).toEqual({ second: 'ok', third: 'ok' })
  expect(['ok', 'proof_outdated']).toContain(approve)
  expect(await standing(order)).toEqual({
    status: 'accepted',
    proofWaitsOn: 'customer',
    proofs: [approve === 'ok' ? 'approved' : 'replaced', 'replaced', 'sent'],
    toPrint: approve === 'ok' ? proof.artworkId : artworkId,
  })
})
