import { formWith, generate } from '../index.ts'
import { type AccessTable, signedIn, ownerOnly, bothSides, pdf } from './world.ts'

export const artworks: AccessTable = {
  uploadArtwork: [signedIn, () => ({ form: formWith(pdf, 'card.pdf') })],
  listArtworks: [signedIn],
  getArtwork: [ownerOnly, (world) => world.orderedArtwork()],
  renameArtwork: [
    ownerOnly,
    async (world) => ({ ...(await world.orderedArtwork()), body: { title: 'Mine' } }),
  ],
  checkArtwork: [
    ownerOnly,
    async (world) => ({ ...(await world.orderedArtwork()), body: { productId: 'visiting-card' } }),
  ],
  deleteArtwork: [ownerOnly, (world) => world.orderedArtwork()],
  getArtworkFile: [bothSides, (world) => world.orderedArtwork()],
  getArtworkThumbnail: [bothSides, (world) => world.orderedArtwork()],
  getArtworkPreview: [bothSides, (world) => world.orderedArtwork()],
  getMessageImage: [bothSides, (world) => world.photoMessage()],
  getMessageThumbnail: [bothSides, (world) => world.photoMessage()],
  generateDesigns: [
    signedIn,
    () => ({ body: { productId: 'sticker', prompt: 'Asha Sweets' }, idempotencyKey: 'key' }),
  ],
  getDesignJob: [ownerOnly, ({ owner }) => generate(owner, 'Asha Sweets')],
  getDesign: [ownerOnly, (world) => world.concept()],
  saveArtwork: [ownerOnly, (world) => world.concept()],
  correctDesign: [ownerOnly, (world) => world.concept()],
  refineDesign: [
    ownerOnly,
    async (world) => ({
      ...(await world.concept()),
      body: { change: 'darker' },
      idempotencyKey: 'key',
    }),
  ],
  matchDesign: [
    ownerOnly,
    async (world) => ({
      ...(await world.concept()),
      body: { productId: 'flyer' },
      idempotencyKey: 'key',
    }),
  ],
  listAiUsage: [signedIn],
  getSubscription: [signedIn],
  restorePlan: [signedIn],
  managePlan: [signedIn, () => ({ body: { nextPlan: 'free' } })],
  purchasePlan: [
    signedIn,
    () => ({ body: { plan: 'basic', paymentMethod: 'online' }, idempotencyKey: 'key' }),
  ],
}
