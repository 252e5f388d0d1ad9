import { type ArtworkCard, i18n } from '@printmarket/contract'

const KB = 1024

function weightOf(bytes: number): string {
  return bytes < KB * KB
    ? i18n.t('artworks.kilobytes', { size: Math.ceil(bytes / KB) })
    : i18n.t('artworks.megabytes', { size: (bytes / KB / KB).toFixed(1) })
}

/** "PDF · 2 pages · 1.4 MB", or "Design · both sides" */
export function describeArtwork({ source, format, pages: count, bytes }: ArtworkCard): string {
  const facts =
    source === 'ai'
      ? [i18n.t('artworks.design'), i18n.t('artworks.designSides', { count })]
      : [
          i18n.t(`artworks.formats.${format}`),
          count > 1 && i18n.t('artworks.pages', { count }),
          bytes && weightOf(bytes),
        ]
  return facts.filter(Boolean).join(' · ')
}
