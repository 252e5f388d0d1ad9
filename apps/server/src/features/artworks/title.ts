/** A title that is also safe as a file's name: without whatever could disguise it or upset a file system. */
export function titleFrom(text: string): string {
  return (
    text
      .replace(/[\p{Cc}\p{Bidi_Control}\\/:*?"<>|]/gu, ' ')
      .slice(0, 80)
      .toWellFormed()
      .trim() || 'Artwork'
  )
}
