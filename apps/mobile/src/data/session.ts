import AsyncStorage from '@react-native-async-storage/async-storage'
import type { QueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useSyncExternalStore } from 'react'
import { wipeFiles } from '@/platform/offline-store'
import { sessionStore } from '@/platform/session-store'
import { keepOffline } from './offline-cache'
import { createQueryClient } from './query-client'

/** One sign-in on this device. Everything that the device keeps for it is stored under its `id`. */
export type Session = {
  id: string
  token: string
  queryClient: QueryClient
  stopKeeping: () => void
}

/** Undefined until the stored one has been read, and null when nobody is signed in. */
let current: Session | null | undefined
const listeners = new Set<() => void>()

function set(session: typeof current): void {
  current?.stopKeeping()
  current = session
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
export function storageKey(
  name: string,
  session: Pick<Session, 'id'> | null | undefined = current,
): string {
  return `account:${session?.id}:${name}`
}

async function open(stored: Pick<Session, 'id' | 'token'>): Promise<Session> {
  const queryClient = createQueryClient()
  const stopKeeping = await keepOffline(queryClient, storageKey('cache', stored))
  return { ...stored, queryClient, stopKeeping }
}

export async function restoreSession(): Promise<void> {
  const stored = await sessionStore.read()
  set(stored === null ? null : await open(JSON.parse(stored)))
}

/** Lets go of it without signing out, so that after a crash the app starts over from what is stored. */
export function closeSession(): void {
  set(undefined)
}

export async function startSession(token: string, { demo }: { demo: boolean }): Promise<void> {
  const session = { id: randomUUID(), token }
  await sessionStore.write(JSON.stringify(session), demo)
  set(await open(session))
}

/** Removes every trace of the account from this device. It needs no network. */
export async function forgetSession(): Promise<void> {
  const ended = current
  if (!ended) return
  set(null)
  ended.queryClient.clear()
  await sessionStore.clear()
  const prefix = storageKey('', ended)
  const keys = await AsyncStorage.getAllKeys()
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)))
  await wipeFiles(prefix)
}

// Offline, no server can tell this tab that another has signed out.
sessionStore.onClearedElsewhere(() => void forgetSession())
