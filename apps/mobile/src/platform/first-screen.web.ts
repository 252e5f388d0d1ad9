// A visit starts at one of these. Left to load as routes, they would come as seventy files in three rounds.
import '@/app/_layout'
import '@/app/(tabs)/_layout'
import '@/app/(tabs)/index'
import '@/app/seller/_layout'
import '@/app/seller/(tabs)/_layout'
import '@/app/seller/(tabs)/index'
import { whenTimeToWarmUp } from './warm-up'

/** Readies the screens that are opened most, so that their first tap is as quick as their second. */
async function warmUp(): Promise<void> {
  await import('@/app/(tabs)/orders')
  await import('@/app/orders/[id]')
  await import('@/app/seller/orders/[id]')
  await import('@/app/(tabs)/chats')
  await import('@/app/categories/[id]')
}

whenTimeToWarmUp(() => void warmUp().catch(() => {}))
