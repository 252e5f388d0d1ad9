import { type FileCheck, routes } from '@printmarket/contract'
import { needsTick, type PrintTarget } from '@printmarket/domain'
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'
import { useApi } from '@/data/queries'
import { type ChosenArtwork, isTicked } from './chosen-artwork'

/** While a new check is on its way, the last one stays as placeholder data. */
export function useFileCheck(
  chosen: ChosenArtwork | null,
  format: PrintTarget | null,
): UseQueryResult<FileCheck> {
  const { productId = '', size, sides, side } = format ?? {}
  return useApi(
    routes.checkArtwork,
    {
      id: chosen?.artwork.id ?? '',
      body: { productId, size, sides, side, adjustments: chosen?.use.adjustments },
    },
    {
      enabled: Boolean(chosen && format && !chosen.use.sample),
      staleTime: Infinity,
      placeholderData: keepPreviousData,
    },
  )
}

/** Whether a form with this file can be sent. It shares its request with the `ArtworkField`. */
export function useArtworkStanding(
  chosen: ChosenArtwork | null,
  format: PrintTarget | null,
): 'ready' | 'checking' | 'needs_tick' | 'failed' {
  const { isEnabled, data, isPlaceholderData, isError } = useFileCheck(chosen, format)
  if (!chosen || !isEnabled) return 'ready'
  if (!data || isPlaceholderData) return isError ? 'failed' : 'checking'
  return needsTick(data.findings) && !isTicked(chosen, data) ? 'needs_tick' : 'ready'
}
