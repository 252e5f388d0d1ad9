import { isRefusal, routes } from '@printmarket/contract'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import type { DehydratedState, Query, QueryClient } from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { offlineStore } from '@/platform/offline-store'
import { shapeStamp } from './shape-stamp'

/** The catalogue is cached by place, so offline the app browses from where the device last was. */
export const DEVICE_KEY = ['device-location']

/** These are stored first, however old, since the app's first screens cannot do without them. */
const ESSENTIAL_ROUTES = [
  routes.getProfile,
  routes.getConfig,
  routes.getSubscription,
  routes.getCart,
  routes.listAddresses,
  routes.listCategories,
  routes.listProducts,
]

/** Payments, searches and the support inbox are left out: they mean nothing offline, or are other people's. */
const OTHER_ROUTES = [
  routes.getProduct,
  routes.listCategoryProducts,
  routes.listSellers,
  routes.getSeller,
  routes.getListing,
  routes.listOrders,
  routes.getOrder,
  routes.getOrderReview,
  routes.listSellerReviews,
  routes.listThreads,
  routes.getThread,
  routes.listMessages,
  routes.getQuote,
  routes.countUnread,
  routes.listArtworks,
  routes.getArtwork,
  routes.getWallet,
  routes.getOwnShop,
  routes.listOwnListings,
  routes.getDashboard,
]

const ESSENTIAL: unknown[] = [...ESSENTIAL_ROUTES.map(({ path }) => path), ...DEVICE_KEY]
const KEPT: unknown[] = OTHER_ROUTES.map(({ path }) => path)

/** A cache is dropped by an app that expects answers of another shape, or is another version. */
const buster = [
  Constants.expoConfig?.version,
  shapeStamp([...ESSENTIAL_ROUTES, ...OTHER_ROUTES].map(({ reply }) => reply)),
].join(' ')

/** Android cannot read back a value over 2 MB, and a character of an Indian script takes three bytes. */
const BUDGET_CHARACTERS = 650_000
const SAVE_EVERY_MS = 250

/** The default is to drop a query whose last refetch failed, which is every query once the network goes. */
function isWorthKeeping({ queryKey: [path], state }: Query): boolean {
  const isListed = ESSENTIAL.includes(path) || KEPT.includes(path)
  return isListed && state.data !== undefined && !isRefusal(state.error, 'not_found')
}

function rank({ queryKey, state }: DehydratedState['queries'][number]): number {
  return ESSENTIAL.includes(queryKey[0]) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt
}

/** As many of the latest answers as fit, without the failures that have followed them. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  let room = BUDGET_CHARACTERS
  const queries: DehydratedState['queries'] = []
  for (const query of clientState.queries.sort((a, b) => rank(b) - rank(a))) {
    const size = JSON.stringify(query).length
    if (size > room) continue
    room -= size
    queries.push({
      ...query,
      state: { ...query.state, status: 'success', error: null, isInvalidated: true },
    })
  }
  return JSON.stringify({ ...stamp, clientState: { queries, mutations: [] } })
}

/** Fills a client from what the device kept under `key`, and keeps that up to date until told to stop. */
export async function keepOffline(queryClient: QueryClient, key: string): Promise<() => void> {
  let stopped = false
  const persister = createAsyncStoragePersister({
    key,
    serialize,
    throttleTime: SAVE_EVERY_MS,
    storage: {
      ...offlineStore,
      // A throttled save may fall due after sign-out has wiped the store.
      setItem: (_, text) => (stopped ? undefined : offlineStore.setItem(key, text)),
    },
  })
  for (const path of [...ESSENTIAL, ...KEPT])
    queryClient.setQueryDefaults([path], { gcTime: Infinity })
  const options = { queryClient, persister, buster }
  // A damaged cache is thrown away, and the app starts without one.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {})
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: isWorthKeeping,
      shouldDehydrateMutation: () => false,
    },
  })
  return () => {
    stopped = true
    unsubscribe()
  }
}
