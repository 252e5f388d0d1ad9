import { useFonts } from 'expo-font'

/** True once text can be drawn. A font that fails leaves the system's in its place. */
export function useFontsReady(fonts: Record<string, number>): boolean {
  const [loaded, error] = useFonts(fonts)
  return loaded || error !== null
}
