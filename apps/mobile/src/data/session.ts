import AsyncStorage from '@react-native-async-storage/async-storage'
import type { QueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { Image } from 'expo-image'
import { useSyncExternalStore } from 'react'
import { sessionStore } from '@/platform/session-store'
import { createQueryClient } from './query-client'

/** One sign-in on this device. Everything that the device keeps for it is stored under its `id`. */
export type Session = { id: string; token: string; queryClient: QueryClient }

/** Undefined until the stored one has been read, and null when nobody is signed in. */
let current: Session | null | undefined
const listeners = new Set<() => void>()

function set(session: Pick<Session, 'id' | 'token'> | null): void {
  current = session && { ...session, queryClient: createQueryClient() }
  for (const listener of listeners) listener()
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function currentSession(): Session | null | undefined {
  return current
}

export function useSession(): Session | null | undefined {
  return useSyncExternalStore(subscribe, currentSession)
}

/** The key under which this device keeps something for whoever is signed in. */
export function storageKey(name: string, session = current): string {
  return `account:${session?.id}:${name}`
}

export async function restoreSession(): Promise<void> {
  const stored = await sessionStore.read()
  set(stored === null ? null : JSON.parse(stored))
}

export async function startSession(token: string, { demo }: { demo: boolean }): Promise<void> {
  const session = { id: randomUUID(), token }
  await sessionStore.write(JSON.stringify(session), demo)
  set(session)
}

/** Removes every trace of the account from this device. It needs no network. */
export async function forgetSession(): Promise<void> {
  const ended = current
  if (!ended) return
  set(null)
  ended.queryClient.clear()
  await sessionStore.clear()
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(storageKey('', ended))))
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
}
