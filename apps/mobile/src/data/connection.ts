import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'
import { onBrowserConnectionChange } from '@/platform/browser-connection'
import { serverAddress } from '@/platform/server-address'

/** Reachability is unknown while the server is being asked, and then nothing changes. */
function follow({ isConnected, isInternetReachable }: NetInfoState): void {
  if (isConnected === false) onlineManager.setOnline(false)
  else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable)
}

/** Asks now, rather than at the next regular check. */
export function checkConnection(): void {
  void NetInfo.refresh()
}

/** Online means that our own server answers. Resolves once the device has said whether it has a network. */
export async function watchConnection(): Promise<void> {
  NetInfo.configure({
    reachabilityUrl: `${serverAddress}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  })
  onlineManager.setEventListener(() => onBrowserConnectionChange(checkConnection))
  NetInfo.addEventListener(follow)
  follow(await NetInfo.fetch())
}
