import { randomUUID } from 'node:crypto'
import { formWith } from '../index.ts'
import { type AccessTable, signedIn, bothSides, agentsOnly, OK, png } from './world.ts'

export const chat: AccessTable = {
  openThread: [
    bothSides,
    async (world) => ({ body: { type: 'seller', orderId: (await world.order()).id } }),
  ],
  listThreads: [signedIn],
  countUnread: [signedIn],
  getThread: [bothSides, (world) => world.chat()],
  listMessages: [[401, 404, 404, OK, 404, OK], (world) => world.complaint()],
  sendMessage: [
    bothSides,
    async (world) => ({ ...(await world.chat()), body: { clientId: randomUUID(), text: 'Hello' } }),
  ],
  markRead: [bothSides, async (world) => ({ ...(await world.chat()), body: { seq: 1 } })],
  uploadChatImage: [signedIn, () => ({ form: formWith(png, 'a.png') })],
  report: [
    bothSides,
    async (world) => ({
      body: {
        clientId: randomUUID(),
        kind: 'message',
        targetId: (await world.photoMessage()).id,
        reason: 'Rude',
      },
    }),
  ],
  listInbox: [agentsOnly],
  getCase: [agentsOnly, (world) => world.complaint()],
  closeThread: [agentsOnly, (world) => world.complaint()],
  creditWallet: [
    agentsOnly,
    async (world) => ({
      ...(await world.complaint()),
      body: { amount: 1, reason: 'Sorry' },
      idempotencyKey: 'key',
    }),
  ],
}
