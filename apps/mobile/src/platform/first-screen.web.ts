// A visit starts at one of these. Left to load as routes, they would come as seventy files in three rounds.
import '@/app/_layout'
import '@/app/(tabs)/_layout'
import '@/app/(tabs)/index'
import '@/app/seller/_layout'
import '@/app/seller/(tabs)/_layout'
import '@/app/seller/(tabs)/index'

const AFTER_MS = 1500

/** Readies the screens that are opened most, so that their first tap is as quick as their second. */
async function warmUp(): Promise<void> {
  await import('@/app/(tabs)/orders')
  await import('@/app/orders/[id]')
  await import('@/app/(tabs)/chats')
  await import('@/app/categories/[id]')
}

// Only once the worker has them, when it costs no data.
if ('serviceWorker' in navigator && navigator.serviceWorker.controller)
  setTimeout(() => void warmUp().catch(() => {}), AFTER_MS)
