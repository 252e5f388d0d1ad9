import { Refusal } from '@printmarket/contract'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { storageKey } from './session'

/**
 * Sends a request under a key that is saved first, and kept only while the outcome is unknown. So the same
 * request after a lost reply, even after a restart, carries the same key and is done once.
 */
export async function withIdempotencyKey<Reply>(
  path: string,
  request: unknown,
  send: (key: string) => Promise<Reply>,
): Promise<Reply> {
  const slot = storageKey(`attempt:${path}:${JSON.stringify(request)}`)
  const key = (await AsyncStorage.getItem(slot)) ?? randomUUID()
  await AsyncStorage.setItem(slot, key)
  try {
    const reply = await send(key)
    await AsyncStorage.removeItem(slot)
    return reply
  } catch (error) {
    if (error instanceof Refusal && error.status < 500) await AsyncStorage.removeItem(slot)
    throw error
  }
}
