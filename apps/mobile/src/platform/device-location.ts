import type { Point } from '@printmarket/domain'
import * as Location from 'expo-location'

const TIMEOUT_MS = 15_000

/** Asks permission if it may. `denied` is the person's answer, and `unavailable` the device's. */
export async function locateDevice(): Promise<Point | 'denied' | 'unavailable'> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'denied'
    let timer: ReturnType<typeof setTimeout> | undefined
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), TIMEOUT_MS))),
    ]).finally(() => clearTimeout(timer))
    return position
      ? { lat: position.coords.latitude, lng: position.coords.longitude }
      : 'unavailable'
  } catch {
    return 'unavailable'
  }
}
