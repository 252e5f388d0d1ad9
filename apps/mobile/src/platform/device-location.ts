import type { Point } from '@printmarket/domain'
import * as Location from 'expo-location'

/** `denied` is the person's answer, and `unavailable` the device's. */
type Found = Point | 'denied' | 'unavailable'

const TIMEOUT_MS = 15_000
/** Long enough to answer Android's offer to turn location on, and then get a fix. */
const PRESSED_TIMEOUT_MS = 30_000

/** Unbidden, it asks only once. Android would ask again after a no, and after "approximate". */
async function isAllowed(pressed: boolean): Promise<boolean> {
  const { status, granted } = await Location.getForegroundPermissionsAsync()
  if (!pressed && status !== Location.PermissionStatus.UNDETERMINED) return granted
  return (await Location.requestForegroundPermissionsAsync()).granted
}

/** A press may be placing a shop's door, so it gets the exact spot, and may bring up the system's dialogs. */
export async function locateDevice({ pressed }: { pressed: boolean }): Promise<Found> {
  const options = {
    accuracy: pressed ? Location.Accuracy.High : Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: pressed,
    // Handed on to a browser, which Expo otherwise lets answer with a position of any age.
    maximumAge: 60_000,
  }
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    if (!(await isAllowed(pressed))) return 'denied'
    const position = await Promise.race([
      Location.getCurrentPositionAsync(options),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), pressed ? PRESSED_TIMEOUT_MS : TIMEOUT_MS)
      }),
    ])
    return position
      ? { lat: position.coords.latitude, lng: position.coords.longitude }
      : 'unavailable'
  } catch {
    return 'unavailable'
  } finally {
    clearTimeout(timer)
  }
}
