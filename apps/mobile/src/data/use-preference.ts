import AsyncStorage from '@react-native-async-storage/async-storage'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { storageKey } from './session'

/** A small choice that this device remembers for the account. Undefined while it is read, and null if never made. */
export function usePreference<Value>(
  name: string,
): [Value | null | undefined, (value: Value) => void] {
  const queryClient = useQueryClient()
  const queryKey = ['preference', name]
  const { data } = useQuery<Value | null>({
    queryKey,
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(storageKey(name))) ?? 'null'),
    staleTime: Infinity,
    networkMode: 'always',
  })
  function choose(value: Value): void {
    queryClient.setQueryData(queryKey, value)
    void AsyncStorage.setItem(storageKey(name), JSON.stringify(value))
  }
  return [data, choose]
}
