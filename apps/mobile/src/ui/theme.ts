import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native'
import { type Colors, darkColors, lightColors, WIDE_FROM } from './tokens'

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors
}

/** Builds a component's styles once for each theme, and gives the hook that picks between them. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors))
  const dark = StyleSheet.create(build(darkColors))
  return function useStyles() {
    return useColorScheme() === 'dark' ? dark : light
  }
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM
}
