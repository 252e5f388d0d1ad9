import { useEffect } from 'react'

/** A browser draws text at once and swaps the font in. Here Metro gives each as its address. */
export function useFontsReady(fonts: Record<string, number>): boolean {
  useEffect(() => {
    for (const [family, address] of Object.entries(fonts))
      document.fonts.add(new FontFace(family, `url("${address}")`, { display: 'swap' }))
  }, [fonts])
  return true
}
